import type { ReactElement } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildInvestigation } from '@/models/incidents';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

const CATEGORIES = ['equipment', 'environment', 'procedure', 'training', 'behavior', 'management'] as const;

function InvestigationForm({ target }: { target: EditTarget<'incident'> }): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { userId } = useSession().workspace;
  const form = useRecordForm<Schemas['InvestigationInput']>({
    target,
    schemaName: 'InvestigationInput',
    defaultValues: {},
    onSubmit: (input) => queueWrite(buildInvestigation(target, input, userId)),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={t('incidents.investigation')} subtitle={target.existing?.description}>
      <TextField
        control={control}
        name="rootCause"
        kind="multiline"
        label={t('incidents.fields.rootCause')}
        hint={t('incidents.rootCauseHint')}
      />
      <SelectField
        control={control}
        name="rootCauseCategory"
        label={t('incidents.fields.rootCauseCategory')}
        options={CATEGORIES.map((category) => ({ value: category, label: t(`incidents.causes.${category}`) }))}
      />
      <TextField
        control={control}
        name="investigationNotes"
        kind="multiline"
        label={t('incidents.fields.investigationNotes')}
        hint={t('incidents.investigationNotesHint')}
      />
    </FormScreen>
  );
}

export function InvestigationFormScreen({ route }: ScreenProps<'InvestigationForm'>): ReactElement {
  const t = useTranslate();
  const { id } = route.params;
  return (
    <EditTargetLoader type="incident" id={id} draftKey={`investigation:${id}`} title={t('incidents.investigation')}>
      {(target) => <InvestigationForm target={target} />}
    </EditTargetLoader>
  );
}
