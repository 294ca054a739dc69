import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;

interface Props {
  width: number;
  height: number;
  /** While true a drag moves the content, so a surrounding pager must not scroll. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  children: ReactNode;
}

export function ZoomableView({ width, height, isZoomed, onZoomChange, children }: Props): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveContent(deltaX: number, deltaY: number): void {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + deltaX, -width * overflow, width * overflow));
    offsetY.set(clamp(offsetY.get() + deltaY, -height * overflow, height * overflow));
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const growth = nextScale / scale.get() - 1;
      scale.set(nextScale);
      // Keeps the point between the fingers where it is.
      moveContent((offsetX.get() + width / 2 - focalX) * growth, (offsetY.get() + height / 2 - focalY) * growth);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveContent(changeX, changeY));
  const transform = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)} touchAction="pan-x">
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        <Animated.View style={[StyleSheet.absoluteFill, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
