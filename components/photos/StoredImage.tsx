import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useFile } from '@/hooks/useFile';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

interface Props {
  url: string;
  label: string;
  contentFit?: ImageContentFit;
  style: StyleProp<ViewStyle>;
}

/** A record's image, from the phone's file store. */
export function StoredImage({ url, label, contentFit = 'cover', style }: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const { data: file, error } = useFile(url);

  if (file) {
    return (
      <View style={[styles.frame, style]}>
        {/* No disk cache: a copy there would outlive its record. */}
        <Image
          accessibilityLabel={label}
          source={{ uri: file.uri }}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t(error ? 'common.photos.unavailable' : 'common.loading')}
      style={[styles.frame, { backgroundColor: palette.border }, style]}
    >
      {error ? (
        <Icon name="cloud-offline-outline" size={24} />
      ) : (
        <ActivityIndicator aria-hidden color={palette.secondaryText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
