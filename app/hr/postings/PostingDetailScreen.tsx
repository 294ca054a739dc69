import type { ReactElement } from 'react';
import { BarChart } from '@/components/charts/BarChart';
import { RecordHistory } from '@/components/RecordHistory';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countApplicationsByStage, STAGES } from '@/models/applications';
import { buildPostingDeletion, type Posting } from '@/models/postings';
import type { ScreenProps } from '@/types/navigation';
import { formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { PostingStatusBadge } from '../badges';
import { usePostingActions } from './usePostingActions';

function PostingDetail({ posting }: { posting: Posting }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const canManage = usePermission('recruitment:manage');
  const actions = usePostingActions(posting);
  const deleteAction = useDeleteAction(buildPostingDeletion(posting));
  const { id, status, syncState } = posting;
  const counts = useReplicaQuery(countApplicationsByStage, id).data;

  const boardAction: ButtonAction = {
    label: t('hr.postings.showBoard'),
    icon: 'albums-outline',
    onPress: () => navigation.navigate('Pipeline', { postingId: id }),
  };
  const nextAction = status === 'draft' ? actions.open : canManage && boardAction;

  return (
    <Screen
      title={t('hr.records.posting.name')}
      actions={[actions.edit, actions.open, actions.close, actions.edit && counts?.all === 0 && deleteAction]}
      footer={nextAction && <Button {...nextAction} />}
    >
      <ScreenContent>
        <SyncNotice state={syncState} />
        <Card>
          <Row isWrapping>
            <PostingStatusBadge status={status} />
            <SyncBadge state={syncState} />
          </Row>
          <Typography variant="heading">{posting.title}</Typography>
          <Typography tone="neutral">
            {joinParts(getUnitName(posting.unitId), t('hr.postings.openingCount', { count: posting.openingCount }))}
          </Typography>
          {posting.description ? <Typography selectable>{posting.description}</Typography> : null}
        </Card>
        {counts && counts.all > 0 && (
          <>
            <SectionHeader title={t('hr.postings.funnel')} note={t('hr.applications.count', { count: counts.all })} />
            <Card>
              <BarChart
                bars={STAGES.map((stage) => ({
                  label: t(`hr.applications.stages.${stage}`),
                  values: [counts[stage]],
                  valueText: formatNumber(counts[stage]),
                }))}
              />
            </Card>
          </>
        )}
        <RecordHistory type="posting" id={id} />
      </ScreenContent>
    </Screen>
  );
}

export function PostingDetailScreen({ route }: ScreenProps<'PostingDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="posting" id={route.params.id} title={t('hr.records.posting.name')}>
      {(posting) => <PostingDetail posting={posting} />}
    </RecordLoader>
  );
}
