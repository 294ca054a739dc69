import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import type { GlyphName } from '@/types/icons';
import { Icon } from './Icon';
import { Row } from './Row';
import { Typography } from './Typography';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: GlyphName;
}

/** Put it in a Row: in a column it stretches. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: usePalette().tones[tone].tint }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Typography variant="badge" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.pill } });
