import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import type { GlyphName } from '@/types/icons';
import { Button, type ButtonAction } from './Button';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

export interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonAction | false;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={88} isRound />
      <Typography role="heading" variant="heading" style={styles.title}>
        {title}
      </Typography>
      <Typography tone="neutral" style={styles.message}>
        {message}
      </Typography>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  title: { marginTop: 20, textAlign: 'center' },
  message: { maxWidth: 320, marginTop: SPACING.sm, marginBottom: SPACING.xl, textAlign: 'center' },
});
