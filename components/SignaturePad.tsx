import { type ReactElement, type Ref, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/constants/layout';
import { PALETTE } from '@/constants/palette';
import { useTranslate } from '@/hooks/useTranslate';
import { formatStrokePath, hasDeliberateStroke, type Stroke } from '@/utils/strokes';

// The captured image is printed in reports, so it has the light colors in both themes.
const { surface, text, secondaryText, inputBorder } = PALETTE.light;

interface Props {
  /** The view that holds the strokes and nothing else, for view-shot. */
  canvasRef: Ref<View>;
  onSignedChange(isSigned: boolean): void;
}

export function SignaturePad({ canvasRef, onSignedChange }: Props): ReactElement {
  const t = useTranslate();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const isSigned = hasDeliberateStroke(strokes);

  useEffect(() => {
    onSignedChange(isSigned);
    return () => onSignedChange(false);
  }, [isSigned, onSignedChange]);

  const drawing = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature')
        .runOnJS(true)
        // Activates before the surrounding scroll view can.
        .minDistance(0)
        .maxPointers(1)
        .shouldCancelWhenOutside(true)
        .onBegin(({ x, y }) => setStrokes((previous) => [...previous, [{ x, y }]]))
        .onUpdate(({ x, y }) =>
          setStrokes((previous) => [...previous.slice(0, -1), [...(previous.at(-1) ?? []), { x, y }]]),
        ),
    [],
  );

  return (
    <>
      <SectionHeader
        title={t('signature.title')}
        action={{ label: t('signature.clear'), onPress: () => setStrokes([]) }}
      />
      <GestureDetector gesture={drawing}>
        <View accessible role="img" aria-label={t('signature.pad')} collapsable={false} style={styles.frame}>
          <View ref={canvasRef} collapsable={false} style={styles.canvas}>
            <Svg width="100%" height="100%">
              {strokes.map((stroke, index) => (
                <Path
                  key={index}
                  d={formatStrokePath(stroke)}
                  fill="none"
                  stroke={text}
                  strokeWidth={2.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              ))}
            </Svg>
          </View>
          <View style={styles.baseline}>
            <Typography variant="caption" maxFontSizeMultiplier={1.4} style={styles.hint}>
              {t('signature.hint')}
            </Typography>
          </View>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 150,
    overflow: 'hidden',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: inputBorder,
    borderRadius: RADIUS.card,
    backgroundColor: surface,
  },
  canvas: { flex: 1, backgroundColor: surface },
  baseline: {
    position: 'absolute',
    right: SPACING.xl,
    bottom: SPACING.md,
    left: SPACING.xl,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: inputBorder,
    pointerEvents: 'none',
  },
  hint: { color: secondaryText, textAlign: 'center' },
});
