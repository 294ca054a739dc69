import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { BottomSheet, type SheetProps } from './BottomSheet';
import type { ButtonAction } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { MenuRow } from './MenuRow';
import { useDeferredAction } from './useDeferredAction';

export interface SheetAction extends Required<ButtonAction> {
  tone?: 'danger';
  /** Asked before `onPress` runs. It names what will be changed or deleted. */
  confirmation?: { title: string; message: string; cancelLabel?: string };
}

interface Props extends SheetProps {
  /** False entries are skipped. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheetProps }: Props): ReactElement {
  const { closeThenRun, onHidden } = useDeferredAction(sheetProps.onClose);
  // The action outlives `isConfirming`, so that the confirmation keeps its text while it closes.
  const [confirmedAction, setConfirmedAction] = useState<SheetAction>();
  const [isConfirming, setIsConfirming] = useState(false);

  function startAction(action: SheetAction): void {
    if (!action.confirmation) return action.onPress();
    setConfirmedAction(action);
    setIsConfirming(true);
  }

  return (
    <>
      <BottomSheet {...sheetProps} onHidden={onHidden}>
        <ScrollView style={styles.rows}>
          {actions.map(
            (action) =>
              action && (
                <MenuRow key={action.label} {...action} onPress={() => closeThenRun(() => startAction(action))} />
              ),
          )}
        </ScrollView>
      </BottomSheet>
      {confirmedAction?.confirmation && (
        <ConfirmSheet
          {...confirmedAction.confirmation}
          isVisible={isConfirming}
          icon={confirmedAction.icon}
          tone={confirmedAction.tone}
          confirm={{ label: confirmedAction.label, onPress: confirmedAction.onPress }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.md } });
