import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useShareFile } from '@/hooks/useFile';
import { useTranslate } from '@/hooks/useTranslate';
import { StoredImage } from './StoredImage';
import { ZoomableView } from './ZoomableView';

const FOREGROUND_COLOR = '#ffffff';

interface Props {
  urls: string[];
  initialIndex: number;
  onClose(): void;
}

export function PhotoViewer({ urls, initialIndex, onClose }: Props): ReactElement {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const share = useShareFile();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const currentUrl = urls[currentIndex];

  return (
    <Modal aria-label={t('common.photos.title')} animationType="fade" transparent onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.backdrop}>
        <FlatList
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          data={urls}
          keyExtractor={(url) => url}
          initialScrollIndex={initialIndex}
          getItemLayout={(_urls, index) => ({ index, length: width, offset: width * index })}
          onScroll={(event) => setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item, index }) => (
            <ZoomableView width={width} height={height} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
              <StoredImage
                url={item}
                label={t('common.photos.item', { number: index + 1 })}
                contentFit="contain"
                style={styles.backdrop}
              />
            </ZoomableView>
          )}
        />
        <Row style={[styles.toolbar, { paddingTop: insets.top + SPACING.xs }]}>
          <IconButton icon="close" size={26} color={FOREGROUND_COLOR} label={t('common.close')} onPress={onClose} />
          <Typography variant="bodyStrong" style={styles.counter}>
            {currentIndex + 1} / {urls.length}
          </Typography>
          {currentUrl && (
            <IconButton
              icon="share-outline"
              color={FOREGROUND_COLOR}
              label={t('common.share')}
              onPress={() =>
                share.run({ url: currentUrl, title: t('common.photos.item', { number: currentIndex + 1 }) })
              }
            />
          )}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: '#000000' },
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: SPACING.xs,
    backgroundColor: 'rgba(0, 0, 0, 0.55)',
  },
  counter: { flex: 1, textAlign: 'center', color: FOREGROUND_COLOR },
});
