import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Props extends ButtonAction {
  tone?: Tone;
}

export function TextButton({ label, icon, tone = 'info', onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Typography variant="bodyStrong" tone={tone} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT.touchTarget,
    minWidth: CONTROL_HEIGHT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
