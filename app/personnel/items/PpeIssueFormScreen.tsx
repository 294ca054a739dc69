import type { ReactElement } from 'react';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import type { FieldMessages } from '@/hooks/form/schemaResolver';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { translateKey } from '@/locales/i18n';
import { buildPpeDistribution, buildPpeIssueSave, MAX_RECIPIENT_COUNT, type PpeFormValues } from '@/models/ppeIssues';
import type { EditTarget } from '@/models/writes';
import { parseWithSchema } from '@/services/api/schemas';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { RecipientLoader, type Recipients } from '../RecipientLoader';
import { ItemNameField } from './ItemNameField';

interface Props {
  title: string;
  target: EditTarget<'ppeIssue'>;
  recipients: Recipients;
  itemName?: string;
  refusedCommand?: QueuedWrite;
}

function listRefusedIssues({ request }: QueuedWrite): Schemas['PpeDistributionInput']['issues'] {
  return parseWithSchema('PpeDistributionInput', request.body)?.issues ?? [];
}

function validateIssue({ personIds, issuedAt, replaceBy }: PpeFormValues): FieldMessages {
  const messages: FieldMessages = {};
  if (personIds.length === 0) messages.personIds = translateKey('common.errors.required');
  if (personIds.length > MAX_RECIPIENT_COUNT) {
    messages.personIds = translateKey('common.validation.maxItems', { limit: MAX_RECIPIENT_COUNT });
  }
  if (replaceBy && replaceBy < issuedAt)
    messages.replaceBy = translateKey('personItems.errors.replacement_before_issue');
  return messages;
}

function PpeIssueForm({ title, target, recipients, itemName = '', refusedCommand }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<PpeFormValues>({
    target,
    refusedCommand,
    schemaName: 'PpeItemFields',
    defaultValues: { personIds: recipients.personIds, item: itemName, issuedAt: getToday(), replaceBy: null },
    validate: validateIssue,
    onSubmit: (values) =>
      refusedCommand
        ? queueWrite(buildPpeDistribution(values, listRefusedIssues(refusedCommand)), refusedCommand)
        : queueWrite(buildPpeIssueSave(target, values)),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title}>
      {target.existing ? (
        <PersonField control={control} name="personIds.0" label={t('personItems.ppeIssue.fields.personId')} />
      ) : (
        <PersonField
          control={control}
          name="personIds"
          label={t('personItems.ppeIssue.fields.issues')}
          hint={recipients.hint}
          isMultiple
        />
      )}
      <ItemNameField type="ppeIssue" control={control} name="item" label={t('personItems.ppeIssue.fields.item')} />
      <DatePickerField control={control} name="issuedAt" label={t('personItems.ppeIssue.fields.issuedAt')} isPastOnly />
      <DatePickerField
        control={control}
        name="replaceBy"
        label={t('personItems.ppeIssue.fields.replaceBy')}
        hint={t('documents.expiry.hint')}
        isClearable
      />
    </FormScreen>
  );
}

export function PpeIssueFormScreen({ route: { params } }: ScreenProps<'PpeIssueForm'>): ReactElement {
  const t = useTranslate();
  const title = t(params.id ? 'personItems.ppeIssue.edit' : 'personItems.ppeIssue.add');
  return (
    <EditTargetLoader type="ppeIssue" id={params.id} title={title}>
      {(target) => {
        const personId = params.personId ?? target.existing?.personId;
        const recipients = { personIds: personId ? [personId] : [] };
        return <PpeIssueForm title={title} target={target} recipients={recipients} itemName={params.name} />;
      }}
    </EditTargetLoader>
  );
}

export function PpeDistributionCorrectionScreen({ route }: ScreenProps<'PpeDistributionCorrection'>): ReactElement {
  const t = useTranslate();
  const title = t('personItems.ppeIssue.add');
  const { refusedCommand } = route.params;
  return (
    <RecipientLoader title={title} personIds={listRefusedIssues(refusedCommand).map((issue) => issue.personId)}>
      {(recipients) => (
        <EditTargetLoader type="ppeIssue" id={undefined} title={title}>
          {(target) => (
            <PpeIssueForm title={title} target={target} recipients={recipients} refusedCommand={refusedCommand} />
          )}
        </EditTargetLoader>
      )}
    </RecipientLoader>
  );
}
