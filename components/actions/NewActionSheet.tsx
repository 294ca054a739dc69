import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { type FormLayout, FormLayoutContext, useFormLayout } from '@/components/form/formLayout';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/constants/layout';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { createDefaultActionPlan } from '@/models/actions';
import type { Schemas } from '@/types/api';
import { createId } from '@/utils/ids';
import { ActionPlanFields } from './ActionPlanFields';

interface Props {
  isVisible: boolean;
  unitId: string | null;
  /** Undefined to add one. */
  action: Schemas['NewAction'] | undefined;
  defaults?: Partial<Schemas['ActionPlan']>;
  onSave(action: Schemas['NewAction']): void;
  onRemove(): void;
  onClose(): void;
}

interface FormProps extends Props {
  draftValues: Schemas['NewAction'] | undefined;
  onDraftChange(values: Schemas['NewAction'] | undefined): void;
}

function NewActionForm({
  unitId,
  action,
  defaults,
  draftValues,
  onDraftChange,
  onSave,
  onRemove,
  onClose,
}: FormProps): ReactElement {
  const t = useTranslate();
  const { userId } = useSession().workspace;
  const scrollView = useRef<ScrollView>(null);
  const [newId] = useState(createId);
  const [inputs] = useState(() => new Set<TextInput>());
  const form = useSchemaForm<Schemas['NewAction']>({
    schemaName: 'NewAction',
    defaultValues: { id: newId, ...createDefaultActionPlan(userId), ...defaults, ...action, ...draftValues },
    onSubmit: async (values) => {
      onSave(values);
      onDraftChange(undefined);
      onClose();
    },
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onDraftChange(values) }),
    [subscribe, onDraftChange],
  );

  // Only the first field, the description, can be invalid.
  const layout: FormLayout = {
    ...useFormLayout(),
    inputs,
    scrollToField: () => scrollView.current?.scrollTo({ y: 0 }),
  };

  function removeAction(): void {
    onRemove();
    onDraftChange(undefined);
    onClose();
  }

  return (
    <>
      <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <FormLayoutContext value={layout}>
          <FormProvider {...form}>
            <ActionPlanFields unitId={unitId} />
          </FormProvider>
        </FormLayoutContext>
      </ScrollView>
      <Row gap="md">
        {action && <Button label={t('common.remove')} variant="danger" onPress={removeAction} style={styles.button} />}
        <Button label={t('common.done')} onPress={form.submit} style={styles.button} />
      </Row>
    </>
  );
}

/** Edits an action that is saved later, together with its source. */
export function NewActionSheet(props: Props): ReactElement {
  const t = useTranslate();
  // Outlives the form, so that a tap beside the sheet loses no input.
  const [draftValues, setDraftValues] = useState<Schemas['NewAction']>();
  return (
    <BottomSheet isVisible={props.isVisible} title={t('actions.detailTitle')} onClose={props.onClose}>
      <NewActionForm {...props} draftValues={draftValues} onDraftChange={setDraftValues} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, paddingBottom: SPACING.xs },
  button: { flex: 1 },
});
