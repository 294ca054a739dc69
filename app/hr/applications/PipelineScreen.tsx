import { type ReactElement, useRef, useState } from 'react';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildApplicationCreation, countApplicationsByStage, type StageCounts } from '@/models/applications';
import type { Posting } from '@/models/postings';
import type { ScreenProps } from '@/types/navigation';
import { joinParts } from '@/utils/text';
import { CandidatePickerSheet } from '../candidates/CandidatePickerSheet';
import { usePostingActions } from '../postings/usePostingActions';
import { PipelineBoard, type PipelineBoardHandle } from './PipelineBoard';

function Pipeline({ posting, counts }: { posting: Posting; counts: StageCounts }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id: postingId, status } = posting;
  const canAdd = useCanEdit('recruitment:manage', posting) && status === 'open';
  const actions = usePostingActions(posting);
  const saving = useOperation(useWrites().queueWrite, t('common.saved'));
  const [isPicking, setIsPicking] = useState(false);
  const board = useRef<PipelineBoardHandle>(null);

  function pickCandidate(): void {
    // The new card appears there.
    board.current?.showStage('applied');
    setIsPicking(true);
  }

  const addLabel = t('hr.applications.add');

  return (
    <Screen
      title={posting.title}
      subtitle={joinParts(t(`hr.postings.statuses.${status}`), t('hr.applications.count', { count: counts.all }))}
      actions={[
        {
          label: t('hr.postings.showDetails'),
          icon: 'information-circle-outline',
          onPress: () => navigation.navigate('PostingDetail', { id: postingId }),
        },
        actions.edit,
        actions.open,
        actions.close,
      ]}
      addAction={canAdd && counts.all > 0 && { label: addLabel, onPress: pickCandidate }}
    >
      {counts.all > 0 ? (
        <PipelineBoard ref={board} postingId={postingId} counts={counts} />
      ) : (
        <ScreenContent>
          <EmptyState
            icon="albums-outline"
            title={t('hr.applications.emptyTitle')}
            message={t('hr.applications.emptyMessage')}
            action={canAdd ? { label: addLabel, icon: 'add', onPress: pickCandidate } : actions.open}
          />
        </ScreenContent>
      )}
      <CandidatePickerSheet
        isVisible={isPicking}
        postingId={postingId}
        onSelect={({ id, fullName }) => saving.run(buildApplicationCreation({ postingId, candidateId: id }, fullName))}
        onCreate={() => navigation.navigate('CandidateForm', { postingId })}
        onClose={() => setIsPicking(false)}
      />
    </Screen>
  );
}

export function PipelineScreen({ route }: ScreenProps<'Pipeline'>): ReactElement {
  const t = useTranslate();
  const { postingId } = route.params;
  const posting = useRecord('posting', postingId);
  const counts = useReplicaQuery(countApplicationsByStage, postingId);
  if (posting.data && counts.data) return <Pipeline posting={posting.data} counts={counts.data} />;
  return <FallbackScreen title={t('hr.applications.title')} query={posting.data ? counts : posting} />;
}
