import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import type { GlyphName } from '@/types/icons';
import { Icon } from './Icon';

interface Props {
  icon: GlyphName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'info', size = 40, isRound }: Props): ReactElement {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / (isRound ? 2 : 4), backgroundColor }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.53)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
