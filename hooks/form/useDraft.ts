import { useCallback, useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useMembership, useSession } from '@/hooks/useSession';
import { showToast } from '@/hooks/useToast';
import { translateKey } from '@/locales/i18n';
import type { EditTarget } from '@/models/writes';
import { deleteDraft, saveDraft } from '@/services/database/drafts';
import type { RecordTypeName } from '@/types/api';

const SAVE_INTERVAL_MS = 400;

export interface DraftControl {
  key: string;
  isRestored: boolean;
  /** Stores the current input now. */
  flush(): Promise<void>;
  /** Deletes the draft, and stops saving. */
  discard(): Promise<void>;
}

/** Stores the form's input as the user types. Returns undefined if `target` has no draft key. */
export function useDraft<Values extends FieldValues>(
  { getValues, subscribe }: UseFormReturn<Values>,
  target: EditTarget<RecordTypeName>,
): DraftControl | undefined {
  const { database, getNow } = useSession().workspace;
  const { orgId } = useMembership();
  const isDiscarded = useRef(false);

  const flushDraft = useCallback(async () => {
    if (!target.draftKey || isDiscarded.current) return;
    await saveDraft(database, orgId, {
      key: target.draftKey,
      recordId: target.id,
      baseVersion: target.draft?.baseVersion ?? target.existing?.version,
      values: getValues(),
      savedAt: getNow().toISOString(),
    });
  }, [database, orgId, target, getValues, getNow]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const saveNow = (): void => {
      clearTimeout(timer);
      timer = undefined;
      flushDraft().catch(() => showToast(translateKey('common.form.draftFailed'), 'danger'));
    };
    const unsubscribe = subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ isDirty }) => {
        if (isDirty) timer ??= setTimeout(saveNow, SAVE_INTERVAL_MS);
      },
    });
    return () => {
      unsubscribe();
      if (timer) saveNow();
    };
  }, [subscribe, flushDraft]);

  const { draftKey } = target;
  if (!draftKey) return undefined;
  return {
    key: draftKey,
    isRestored: target.draft !== undefined,
    flush: flushDraft,
    discard() {
      isDiscarded.current = true;
      return deleteDraft(database, orgId, draftKey);
    },
  };
}
