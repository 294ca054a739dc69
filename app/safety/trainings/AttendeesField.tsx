import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { PersonField } from '@/components/form/PersonField';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useDuePeople } from '@/hooks/useDuePeople';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaFactory } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listPeople } from '@/models/people';
import type { TrainingFormValues } from '@/models/trainings';

export function AttendeesField({ form, label }: { form: RecordForm<TrainingFormValues>; label: string }): ReactElement {
  const t = useTranslate();
  const createReplica = useReplicaFactory();
  const [topicId, unitId] = useWatch({ control: form.control, name: ['topicId', 'unitId'] });

  function setPersonIds(personIds: string[]): void {
    form.setValue('personIds', personIds, { shouldDirty: true, shouldValidate: true });
  }
  const dueSelection = useDuePeople(setPersonIds);
  const unitSelection = useOperation(async () => {
    const people = await listPeople(createReplica(), { status: 'employed', unitId, excludesAnonymized: true });
    setPersonIds(people.map((person) => person.id));
  });

  return (
    <View>
      <PersonField control={form.control} name="personIds" isMultiple isClearable label={label} />
      <Row gap="lg" isWrapping>
        <TextButton
          icon="time-outline"
          label={t('trainings.selectDue')}
          onPress={() => dueSelection.run({ topicId, unitId })}
        />
        <TextButton
          icon="business-outline"
          label={t(unitId ? 'trainings.selectUnit' : 'trainings.selectAll')}
          onPress={unitSelection.run}
        />
      </Row>
    </View>
  );
}
