import type { ReactElement } from 'react';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildAcknowledgement } from '@/models/instructions';
import { parseWithSchema } from '@/services/api/schemas';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { RecipientLoader, type Recipients } from '../RecipientLoader';

interface Props {
  title: string;
  recipients: Recipients;
  acknowledgedAt: string | undefined;
  refusedCommand: QueuedWrite;
}

function AcknowledgementForm({ title, recipients, acknowledgedAt, refusedCommand }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const instruction = { id: refusedCommand.request.recordId, title: refusedCommand.request.title };
  const form = useSchemaForm<Required<Schemas['AcknowledgementInput']>>({
    refusedCommand,
    schemaName: 'AcknowledgementInput',
    defaultValues: { personIds: recipients.personIds, acknowledgedAt },
    onSubmit: async (input) => {
      await queueWrite(buildAcknowledgement(instruction, input), refusedCommand);
      showToast(t('instructions.recorded'));
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title} subtitle={instruction.title}>
      <PersonField
        control={control}
        name="personIds"
        label={t('instructions.fields.personIds')}
        hint={recipients.hint}
        isMultiple
      />
      <DatePickerField
        control={control}
        name="acknowledgedAt"
        mode="datetime"
        label={t('instructions.fields.acknowledgedAt')}
        isPastOnly
      />
    </FormScreen>
  );
}

export function AcknowledgementCorrectionScreen({ route }: ScreenProps<'AcknowledgementCorrection'>): ReactElement {
  const t = useTranslate();
  const title = t('instructions.records.acknowledgement.name');
  const { refusedCommand } = route.params;
  const input = parseWithSchema('AcknowledgementInput', refusedCommand.request.body);
  return (
    <RecipientLoader title={title} personIds={input?.personIds ?? []}>
      {(recipients) => (
        <AcknowledgementForm
          title={title}
          recipients={recipients}
          acknowledgedAt={input?.acknowledgedAt}
          refusedCommand={refusedCommand}
        />
      )}
    </RecipientLoader>
  );
}
