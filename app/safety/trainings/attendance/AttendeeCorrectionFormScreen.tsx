import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import { RecipientLoader, type Recipients } from '@/components/RecipientLoader';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildAttendanceMarks, buildAttendeeAddition } from '@/models/attendances';
import type { Training } from '@/models/trainings';
import { parseWithSchema } from '@/services/api/schemas';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

interface Props {
  training: Training;
  refusedCommand: QueuedWrite;
  /** Undefined if the command adds attendees. */
  marks: Schemas['AttendanceMarks'] | undefined;
  recipients: Recipients;
}

function AttendeeCorrectionForm({
  training,
  refusedCommand,
  marks,
  recipients: { personIds, hint },
}: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const form = useSchemaForm<Schemas['AttendeeSelection']>({
    schemaName: 'AttendeeSelection',
    refusedCommand,
    defaultValues: { personIds },
    onSubmit: async (selection) => {
      const request = marks
        ? buildAttendanceMarks(training, { ...marks, ...selection })
        : buildAttendeeAddition(training, selection.personIds);
      await queueWrite(request, refusedCommand);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const title = t('trainings.fields.personIds');
  const markLabel = marks && t(`trainings.attendance.views.${marks.present ? 'present' : 'absent'}`);

  return (
    <FormScreen form={form} title={title} subtitle={training.topic}>
      <PersonField control={form.control} name="personIds" isMultiple label={markLabel ?? title} hint={hint} />
    </FormScreen>
  );
}

/** Corrects the people of a refused add-attendees or mark-attendance command, which one person can fail for all. */
export function AttendeeCorrectionFormScreen({ route }: ScreenProps<'AttendeeCorrectionForm'>): ReactElement {
  const title = useTranslate()('trainings.fields.personIds');
  const { refusedCommand } = route.params;
  const { body, recordId } = refusedCommand.request;
  const marks = parseWithSchema('AttendanceMarks', body);
  const requestedIds = (marks ?? parseWithSchema('AttendeeSelection', body))?.personIds ?? [];

  return (
    <RecordLoader type="training" id={recordId} title={title}>
      {(training) => (
        <RecipientLoader personIds={requestedIds} title={title}>
          {(recipients) => (
            <AttendeeCorrectionForm
              training={training}
              refusedCommand={refusedCommand}
              marks={marks}
              recipients={recipients}
            />
          )}
        </RecipientLoader>
      )}
    </RecordLoader>
  );
}
