import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Required<ButtonAction> {
  tone?: Tone;
  color?: string;
  size?: number;
}

export function IconButton({ label, icon, onPress, size = 22, ...iconProps }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={size} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: CONTROL_HEIGHT.touchTarget,
    height: CONTROL_HEIGHT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
