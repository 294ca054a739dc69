import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';
import { NewActionCard } from '@/components/actions/NewActionCard';
import { NewActionSheet } from '@/components/actions/NewActionSheet';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';

interface Props {
  form: UseFormReturn<Schemas['RiskItemFields']>;
  action: Schemas['NewAction'] | undefined;
  unitId: string | null;
  isRequired: boolean;
}

/** The action that is saved together with the hazard. */
export function RiskItemActionField({ form, action, unitId, isRequired }: Props): ReactElement {
  const t = useTranslate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { errors } = useFormState({ control: form.control });
  const addAction = { label: t('actions.add'), onPress: () => setIsSheetOpen(true) };

  function setAction(value: Schemas['NewAction'] | undefined): void {
    form.setValue('action', value, { shouldDirty: true });
    form.clearErrors('action');
  }

  return (
    <FieldFrame error={errors.action?.message ?? errors.action?.ownerUserId?.message}>
      {action && <NewActionCard action={action} onPress={addAction.onPress} />}
      {!action && isRequired && (
        <Banner tone="danger" message={t('risks.errors.risk_action_required')} action={addAction} />
      )}
      {!action && !isRequired && <Button {...addAction} icon="construct-outline" variant="secondary" />}
      <NewActionSheet
        isVisible={isSheetOpen}
        unitId={unitId}
        action={action}
        defaults={{ kind: 'preventive', priority: isRequired ? 'high' : 'medium' }}
        onSave={setAction}
        onRemove={() => setAction(undefined)}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldFrame>
  );
}
