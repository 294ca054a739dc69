import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { Icon } from './Icon';
import { Fill } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const MAX_INDENT_DEPTH = 6;
const MARKS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface Props {
  label: string;
  description?: string;
  depth?: number;
  isMultiple?: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function PickerRow({ label, description, depth = 0, isMultiple, isSelected, onPress }: Props): ReactElement {
  const role = isMultiple ? 'checkbox' : 'radio';
  const paddingLeft = Math.min(depth, MAX_INDENT_DEPTH) * SPACING.lg;
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={[styles.row, { paddingLeft }]}>
      <Fill>
        <Typography variant="bodyMedium" tone={isSelected ? 'info' : undefined}>
          {label}
        </Typography>
        {description ? (
          <Typography variant="caption" tone="neutral">
            {description}
          </Typography>
        ) : null}
      </Fill>
      <Icon
        name={MARKS[role][isSelected ? 'selected' : 'unselected']}
        size={22}
        tone={isSelected ? 'info' : 'neutral'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
