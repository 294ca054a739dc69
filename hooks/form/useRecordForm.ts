import type { FieldValues } from 'react-hook-form';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/hooks/useToast';
import { translateKey } from '@/locales/i18n';
import type { EditTarget } from '@/models/writes';
import { pickSchemaFields } from '@/services/api/schemas';
import type { RecordTypeName } from '@/types/api';
import { type DraftControl, useDraft } from './useDraft';
import { type SchemaForm, type SchemaFormOptions, useSchemaForm } from './useSchemaForm';

interface RecordFormOptions<Values extends FieldValues> extends SchemaFormOptions<Values> {
  target: EditTarget<RecordTypeName>;
  /** Replaces the text of the toast. */
  savedMessage?: string;
  /** By default the form closes. */
  onSaved?(): void;
}

export interface RecordForm<Values extends FieldValues> extends SchemaForm<Values> {
  draft?: DraftControl;
}

/**
 * A form that starts from the draft, else the refused command, else the record, else `defaultValues`, and confirms and
 * closes when saved.
 */
export function useRecordForm<Values extends FieldValues>({
  target,
  savedMessage,
  onSaved,
  ...options
}: RecordFormOptions<Values>): RecordForm<Values> {
  const navigation = useAppNavigation();
  const { sync } = useSession().workspace;
  const storedValues = pickSchemaFields(options.schemaName, {
    ...target.existing,
    ...options.refusedCommand?.request.body,
    ...target.draft?.values,
  });

  const form = useSchemaForm({
    ...options,
    defaultValues: { ...options.defaultValues, ...storedValues },
    onSubmit: (values: Values) => saveValues(values),
  });
  const draft = useDraft(form, target);

  async function saveValues(values: Values): Promise<void> {
    await options.onSubmit(values);
    await draft?.discard();
    showToast(savedMessage ?? translateKey(sync.status.getState().isOnline ? 'common.saved' : 'common.savedOffline'));
    if (onSaved) onSaved();
    else navigation.goBack();
  }

  return { ...form, draft };
}
