import type { ReactElement } from 'react';
import { LinkedActions } from '@/components/LinkedActions';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listSeries } from '@/models/series';
import { ANALYSIS_SERIES, buildWorkplaceAnalysisDeletion, type WorkplaceAnalysis } from '@/models/workplaceAnalyses';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/format';
import { FileSection, TextSection } from '../shared/sections';
import { AnalysisCard, ResultBadge } from './AnalysisCard';

function AnalysisDetail({ analysis }: { analysis: WorkplaceAnalysis }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('workplaceAnalysis:write', analysis);
  const { id, title, unitId, result, nextDueAt } = analysis;
  const series = useReplicaQuery(listSeries<'workplaceAnalysis'>, ANALYSIS_SERIES, id).data ?? [];
  const others = series.filter((other) => other.id !== id);
  const openEditForm = (): void => navigation.navigate('WorkplaceAnalysisForm', { id });

  const nextStep =
    result === 'awaited' ? (
      <Button label={t('analyses.enterResult')} icon="create-outline" onPress={openEditForm} />
    ) : (
      <Button
        label={t('analyses.addNext')}
        icon="add"
        onPress={() => navigation.navigate('WorkplaceAnalysisForm', { previous: analysis })}
      />
    );

  return (
    <DetailLayout
      title={t('analyses.detailTitle')}
      type="workplaceAnalysis"
      record={analysis}
      canEdit={canEdit}
      onEdit={openEditForm}
      deletion={buildWorkplaceAnalysisDeletion(analysis)}
      footer={canEdit && nextStep}
    >
      <AnalysisCard analysis={analysis} />
      <TextSection title={t('analyses.fields.findings')} text={analysis.findings} />
      <RowGroup>
        <FactRow label={t('analyses.fields.laboratory')} value={analysis.laboratory} />
        <FactRow label={t('analyses.fields.sampledAt')} value={formatDate(analysis.sampledAt)} />
        <FactRow label={t('analyses.fields.nextDueAt')} value={nextDueAt && formatDate(nextDueAt)} />
      </RowGroup>
      <FileSection title={t('analyses.fields.reportUrl')} url={analysis.reportUrl} />
      <LinkedActions
        source={{ module: 'safety', sourceType: 'workplaceAnalysis', sourceId: id, unitId }}
        description={result === 'nonCompliant' ? t('analyses.actionDescription', { title }) : undefined}
      />
      {others.length > 0 && <SectionHeader title={t('analyses.otherSamples')} />}
      <RowGroup>
        {others.map((other) => (
          <ListRow
            key={other.id}
            title={formatDate(other.sampledAt)}
            subtitle={other.laboratory}
            trailing={<ResultBadge result={other.result} />}
            onPress={() => navigation.push('WorkplaceAnalysisDetail', { id: other.id })}
          />
        ))}
      </RowGroup>
    </DetailLayout>
  );
}

export function AnalysisDetailScreen({ route }: ScreenProps<'WorkplaceAnalysisDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="workplaceAnalysis" id={route.params.id} title={t('analyses.detailTitle')}>
      {(analysis) => <AnalysisDetail analysis={analysis} />}
    </RecordLoader>
  );
}
