import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInput, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { type OfflineBehavior, OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/screen/Screen';
import type { ScreenHeaderProps } from '@/components/screen/ScreenHeader';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/constants/layout';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useTranslate } from '@/hooks/useTranslate';
import { type FormLayout, FormLayoutContext } from './formLayout';
import { LeaveGuard } from './LeaveGuard';
import { SubmitError } from './SubmitError';

// The footer, and a field's error line.
const KEYBOARD_CLEARANCE = 120;

interface Props<Values extends FieldValues> extends ScreenHeaderProps {
  form: RecordForm<Values>;
  children: ReactNode;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  offlineBehavior?: OfflineBehavior;
  /** Replaces `form.submit`, such as on a step before the last. */
  onSubmit?(): void;
  /** A button before the submit button, such as to the previous step. */
  secondaryAction?: ButtonAction | false;
}

export function FormScreen<Values extends FieldValues>({
  form,
  children,
  submitLabel,
  isSubmitDisabled,
  offlineBehavior = 'queuedWrite',
  onSubmit = form.submit,
  secondaryAction,
  ...headerProps
}: Props<Values>): ReactElement {
  const t = useTranslate();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const [inputs] = useState(() => new Set<TextInput>());
  const [pendingInputCount, setPendingInputCount] = useState(0);
  const { isDirty, isSubmitting } = form.formState;
  const { draft } = form;
  const isBusy = isSubmitting || pendingInputCount > 0;

  const layout: FormLayout = {
    draft,
    inputs,
    scrollToField(field) {
      if (content.current)
        field.measureLayout(content.current, (_x, y) => scrollView.current?.scrollTo({ y: y - SPACING.lg }));
    },
    trackPendingInput(work) {
      setPendingInputCount((count) => count + 1);
      return work.finally(() => setPendingInputCount((count) => count - 1));
    },
  };
  const footer = (
    <>
      <SubmitError error={form.submitError} onRetry={form.submit} />
      <Row gap="md">
        {secondaryAction && (
          <Button {...secondaryAction} variant="secondary" isDisabled={isBusy} style={styles.button} />
        )}
        <Button
          label={submitLabel ?? t('common.save')}
          isBusy={isBusy}
          isDisabled={isSubmitDisabled}
          onPress={onSubmit}
          style={styles.button}
        />
      </Row>
    </>
  );

  return (
    <Screen leading="close" {...headerProps} footer={footer}>
      <KeyboardAwareScrollView ref={scrollView} bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
        <View ref={content} collapsable={false} style={styles.fields}>
          {draft?.isRestored && <Banner tone="info" icon="create-outline" message={t('common.form.draftRestored')} />}
          <FormLayoutContext value={layout}>{children}</FormLayoutContext>
          <OfflineNotice behavior={offlineBehavior} />
        </View>
      </KeyboardAwareScrollView>
      <LeaveGuard hasChanges={(isDirty || Boolean(draft?.isRestored)) && !isSubmitting} draft={draft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, padding: SPACING.lg },
  button: { flex: 1, alignSelf: 'stretch' },
});
