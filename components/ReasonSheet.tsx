import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import type { Schemas } from '@/types/api';
import { SubmitError } from './form/SubmitError';
import { TextField } from './form/TextField';
import { BottomSheet, type SheetProps } from './ui/BottomSheet';
import { Button } from './ui/Button';
import { FilterPills } from './ui/FilterPills';

interface Props extends SheetProps {
  label: string;
  submitLabel: string;
  /** Common reasons, which one tap enters. */
  suggestions?: string[];
  /** A thrown error is shown in the sheet, which keeps its text. */
  onSubmit(reason: string): Promise<unknown>;
}

function ReasonForm({ label, submitLabel, suggestions, tone, onSubmit, onClose }: Props): ReactElement {
  const form = useSchemaForm<Schemas['ReasonInput']>({
    schemaName: 'ReasonInput',
    defaultValues: { reason: '' },
    onSubmit: async (values) => {
      await onSubmit(values.reason);
      onClose();
    },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <>
      {suggestions && (
        <FilterPills
          options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
          value={reason}
          onChange={(suggestion) => form.setValue('reason', suggestion, { shouldValidate: true })}
        />
      )}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <TextField control={form.control} name="reason" kind="multiline" label={label} />
        <SubmitError error={form.submitError} onRetry={form.submit} />
      </ScrollView>
      <Button
        label={submitLabel}
        variant={tone === 'danger' ? 'danger' : 'primary'}
        isBusy={form.formState.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

/** Asks for the required reason of a rejection or a similar step, and closes once `onSubmit` has resolved. */
export function ReasonSheet(props: Props): ReactElement {
  return (
    <BottomSheet isVisible={props.isVisible} title={props.title} onClose={props.onClose}>
      <ReasonForm {...props} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
