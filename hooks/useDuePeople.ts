import { useAppNavigation } from './useAppNavigation';
import { type Operation, useOperation } from './useOperation';
import { useReplicaFactory } from './useReplicaQuery';
import { showToast } from './useToast';
import { useTranslate } from './useTranslate';
import { MAX_PEOPLE_PER_REQUEST } from '@/models/attendances';
import { listDuePersonIds, type TopicScope } from '@/models/trainingMatrix';

/** Passes to `onSelect` as many of the people who are due as one request holds, and says if that is none or not all. */
export function useDuePeople(onSelect: (personIds: string[], scope: TopicScope) => void): Operation<TopicScope> {
  const t = useTranslate();
  const createReplica = useReplicaFactory();
  return useOperation(async (scope) => {
    const personIds = await listDuePersonIds(createReplica(), scope);
    if (personIds.length === 0) showToast(t('trainings.nobodyDue'));
    if (personIds.length > MAX_PEOPLE_PER_REQUEST) {
      showToast(t('trainings.dueLimit', { total: personIds.length, limit: MAX_PEOPLE_PER_REQUEST }));
    }
    onSelect(personIds.slice(0, MAX_PEOPLE_PER_REQUEST), scope);
  });
}

/** Opens the form of a new training with the people who are due. */
export function useDueTrainingForm(): Operation<TopicScope> {
  const navigation = useAppNavigation();
  return useDuePeople((personIds, scope) => navigation.navigate('TrainingForm', { ...scope, personIds }));
}
