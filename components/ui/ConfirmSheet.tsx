import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useTranslate } from '@/hooks/useTranslate';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button, type ButtonAction } from './Button';
import { Typography } from './Typography';
import { useDeferredAction } from './useDeferredAction';

interface Props extends SheetProps {
  message: string;
  /** Shown as destructive when `tone` is danger. */
  confirm: ButtonAction;
  alternative?: ButtonAction;
  cancelLabel?: string;
}

export function ConfirmSheet({ message, confirm, alternative, cancelLabel, ...sheetProps }: Props): ReactElement {
  const t = useTranslate();
  const { closeThenRun, onHidden } = useDeferredAction(sheetProps.onClose);
  return (
    <BottomSheet {...sheetProps} onHidden={onHidden}>
      <ScrollView>
        <Typography tone="neutral">{message}</Typography>
      </ScrollView>
      {alternative && <Button {...alternative} onPress={() => closeThenRun(alternative.onPress)} />}
      <Button
        {...confirm}
        variant={sheetProps.tone === 'danger' ? 'danger' : 'primary'}
        onPress={() => closeThenRun(confirm.onPress)}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
