import type { ReactElement } from 'react';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import {
  type ApplicationDetails,
  buildApplicationMove,
  buildApplicationRejection,
  buildInterviewScheduling,
  findApplication,
  getApplicationTitle,
  OPEN_STAGES,
} from '@/models/applications';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { PendingRequestNotice } from '../PendingRequestNotice';

interface Props {
  application: ApplicationDetails;
  refusedCommand: QueuedWrite;
}

function MoveForm({ application, refusedCommand }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Schemas['ApplicationMove']>({
    target: { id: application.id, existing: application },
    schemaName: 'ApplicationMove',
    refusedCommand,
    defaultValues: {},
    onSubmit: ({ stage }) => queueWrite(buildApplicationMove(application, stage), refusedCommand),
  });

  return (
    <FormScreen form={form} title={t('hr.applications.move')} subtitle={getApplicationTitle(application)}>
      <PendingRequestNotice request={application.pendingRequest} />
      <SelectField
        control={form.control}
        name="stage"
        label={t('hr.applications.fields.stage')}
        options={OPEN_STAGES.map((stage) => ({ value: stage, label: t(`hr.applications.stages.${stage}`) }))}
      />
    </FormScreen>
  );
}

function InterviewForm({ application, refusedCommand }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Schemas['InterviewInput']>({
    target: { id: application.id, existing: application },
    schemaName: 'InterviewInput',
    refusedCommand,
    defaultValues: {},
    onSubmit: ({ interviewAt }) => queueWrite(buildInterviewScheduling(application, interviewAt), refusedCommand),
  });

  return (
    <FormScreen form={form} title={t('hr.interviews.schedule')} subtitle={getApplicationTitle(application)}>
      <PendingRequestNotice request={application.pendingRequest} />
      <DatePickerField
        control={form.control}
        name="interviewAt"
        mode="datetime"
        label={t('hr.applications.fields.interviewAt')}
      />
    </FormScreen>
  );
}

function RejectionForm({ application, refusedCommand }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Schemas['ReasonInput']>({
    target: { id: application.id, existing: application },
    schemaName: 'ReasonInput',
    refusedCommand,
    defaultValues: {},
    onSubmit: ({ reason }) => queueWrite(buildApplicationRejection(application, reason), refusedCommand),
  });
  const title = t('hr.applications.reject');

  return (
    <FormScreen form={form} title={title} subtitle={getApplicationTitle(application)} submitLabel={title}>
      <PendingRequestNotice request={application.pendingRequest} />
      <TextField control={form.control} name="reason" kind="multiline" label={t('hr.applications.fields.reason')} />
    </FormScreen>
  );
}

const FORMS = { move: MoveForm, interview: InterviewForm, rejection: RejectionForm };

/** Corrects a refused move, schedule-interview or reject command, which a menu or sheet queued. */
export function ApplicationCorrectionFormScreen({ route }: ScreenProps<'ApplicationCorrectionForm'>): ReactElement {
  const t = useTranslate();
  const { kind, refusedCommand } = route.params;
  const query = useReplicaQuery(findApplication, refusedCommand.request.recordId);
  if (!query.data) return <FallbackScreen title={t('hr.records.application.name')} leading="close" query={query} />;
  const Form = FORMS[kind];
  return <Form application={query.data} refusedCommand={refusedCommand} />;
}
