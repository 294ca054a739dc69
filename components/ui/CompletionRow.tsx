import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const MARK_SIZE = 26;

interface Props extends Omit<ComponentProps<typeof ListRow>, 'icon' | 'leading'> {
  isDone: boolean;
  checkboxLabel: string;
  canToggle: boolean;
  onToggle(): void;
}

/** A ListRow that starts with a round checkbox. */
export function CompletionRow({ isDone, checkboxLabel, canToggle, onToggle, ...rowProps }: Props): ReactElement {
  return (
    <View>
      <ListRow {...rowProps} leading={<View style={styles.markSpace} />} />
      {/* A sibling of the row, because a screen reader cannot reach a control inside a button. */}
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={checkboxLabel}
        disabled={!canToggle}
        onPress={onToggle}
        style={[styles.checkbox, !canToggle && styles.disabled]}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isDone ? 'success' : 'neutral'}
          size={MARK_SIZE}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  markSpace: { width: MARK_SIZE },
  checkbox: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  disabled: { opacity: 0.4 },
});
