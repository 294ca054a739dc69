import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { NewActionSheet } from '@/components/actions/NewActionSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useReplicaQuery';
import type { Schemas } from '@/types/api';
import type { AuditForm, QuestionPath } from './auditForm';

interface QuestionAction {
  action: Schemas['ActionPlan'] | null | undefined;
  /** Adds the question's action, or opens the one that it has. */
  openAction(): void;
  /** Render this. */
  sheet: ReactElement;
}

/** A new action stays in the form's `actions` until the audit is saved. From then on it is a record of its own. */
export function useQuestionAction(
  form: AuditForm,
  path: QuestionPath,
  { actionId }: Schemas['AuditQuestion'],
): QuestionAction {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [newActions, unitId] = useWatch({ control: form.control, name: ['actions', 'unitId'] });
  const newAction = newActions.find(({ id }) => id === actionId);
  const savedAction = useRecord('action', newAction ? null : actionId).data;

  function setAction(action: Schemas['NewAction'] | null): void {
    const otherActions = newActions.filter(({ id }) => id !== actionId);
    form.setValue('actions', action ? [...otherActions, action] : otherActions, { shouldDirty: true });
    form.setValue(`${path}.actionId`, action?.id ?? null, { shouldDirty: true });
    form.clearErrors('actions');
  }

  return {
    action: newAction ?? savedAction,
    openAction: () =>
      savedAction ? navigation.navigate('ActionDetail', { id: savedAction.id }) : setIsSheetOpen(true),
    sheet: (
      <NewActionSheet
        isVisible={isSheetOpen}
        unitId={unitId}
        action={newAction}
        onSave={setAction}
        onRemove={() => setAction(null)}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
  };
}
