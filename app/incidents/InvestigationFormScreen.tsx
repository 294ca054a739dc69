import type { ReactElement } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildIncidentReopening, buildInvestigation } from '@/models/incidents';
import type { EditTarget } from '@/models/writes';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

const CATEGORIES = ['equipment', 'environment', 'procedure', 'training', 'behavior', 'management'] as const;

interface Props {
  target: EditTarget<'incident'>;
  refusedCommand: QueuedWrite | undefined;
}

function InvestigationForm({ target, refusedCommand }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { userId } = useSession().workspace;
  const closedIncident = target.existing?.status === 'closed' ? target.existing : null;

  async function saveInvestigation(input: Schemas['InvestigationInput']): Promise<void> {
    const investigation = buildInvestigation(target, input, userId);
    if (!closedIncident || !refusedCommand) return queueWrite(investigation, refusedCommand);
    // The investigation waits behind the refused command, whose position the reopening then takes.
    await queueWrite(investigation);
    await queueWrite(buildIncidentReopening(closedIncident), refusedCommand);
  }

  const form = useRecordForm<Schemas['InvestigationInput']>({
    target,
    schemaName: 'InvestigationInput',
    refusedCommand,
    defaultValues: {},
    onSubmit: saveInvestigation,
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t('incidents.investigation')}
      subtitle={target.existing?.description}
      submitLabel={closedIncident ? t('incidents.reopenAndSave') : undefined}
    >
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
  const { id, refusedCommand } = route.params;
  return (
    <EditTargetLoader
      type="incident"
      id={id}
      draftKey={refusedCommand ? undefined : `investigation:${id}`}
      title={t('incidents.investigation')}
    >
      {(target) => <InvestigationForm target={target} refusedCommand={refusedCommand} />}
    </EditTargetLoader>
  );
}
