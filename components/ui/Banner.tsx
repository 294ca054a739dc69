import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import type { GlyphName } from '@/types/icons';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Fill, Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const DEFAULT_ICONS: Record<Tone, GlyphName> = {
  info: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'warning-outline',
  danger: 'alert-circle',
  neutral: 'information-circle-outline',
};

interface Props {
  tone: Tone;
  message: string;
  title?: string;
  icon?: GlyphName;
  action?: ButtonAction | false;
}

export function Banner({ tone, message, title, icon = DEFAULT_ICONS[tone], action }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: palette.tones[tone].tint }]}
    >
      <Icon name={icon} tone={tone} />
      <Fill>
        {title ? (
          <Typography variant="bodyStrong" tone={tone} style={styles.text}>
            {title}
          </Typography>
        ) : null}
        <Typography tone={tone} style={styles.text}>
          {message}
        </Typography>
      </Fill>
      {action && (
        <Touchable hitSlop={6} onPress={action.onPress} style={[styles.action, { backgroundColor: palette.surface }]}>
          <Typography variant="label" tone={tone}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADIUS.card },
  text: { fontSize: 14, lineHeight: 20 },
  action: { maxWidth: '40%', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.sheet },
});
