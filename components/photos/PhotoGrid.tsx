import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { PhotoViewer } from './PhotoViewer';
import { StoredImage } from './StoredImage';

interface Props {
  urls: string[];
  size?: number;
  isAdding?: boolean;
  onAdd?(): void;
  onRemove?(url: string): void;
}

/** Thumbnails that open full screen. */
export function PhotoGrid({ urls, size = 80, isAdding, onAdd, onRemove }: Props): ReactElement {
  const t = useTranslate();
  const { info } = usePalette().tones;
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const square = { width: size, height: size, borderRadius: RADIUS.card };

  return (
    <Row isWrapping>
      {urls.map((url, index) => (
        <View key={url}>
          <Touchable aria-label={t('common.photos.open', { number: index + 1 })} onPress={() => setOpenIndex(index)}>
            <StoredImage url={url} label={t('common.photos.item', { number: index + 1 })} style={square} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('common.photos.remove', { number: index + 1 })}
              hitSlop={10}
              onPress={() => onRemove(url)}
              style={styles.remove}
            >
              <Icon name="close" size={16} color="#ffffff" />
            </Touchable>
          )}
        </View>
      ))}
      {onAdd && (
        <Touchable
          aria-label={t('common.photos.add')}
          disabled={isAdding}
          onPress={onAdd}
          style={[styles.add, square, { backgroundColor: info.tint }]}
        >
          {isAdding ? (
            <ActivityIndicator aria-hidden color={info.text} />
          ) : (
            <Icon name="camera-outline" size={24} tone="info" />
          )}
          <Typography variant="badge" tone="info" maxFontSizeMultiplier={1.4}>
            {t('common.add')}
          </Typography>
        </Touchable>
      )}
      {openIndex !== null && <PhotoViewer urls={urls} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  remove: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: 'rgba(0, 0, 0, 0.65)',
  },
  add: { alignItems: 'center', justifyContent: 'center', gap: 2 },
});
