import type { ReactElement } from 'react';
import { RecordHistory } from '@/components/RecordHistory';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { SignatureCard } from '@/components/SignatureCard';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listLevelCounts, type RiskAnalysis } from '@/models/riskAnalyses';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { RiskAnalysisCard } from './RiskAnalysisCard';

export function RiskAnalysisFacts({ analysis }: { analysis: RiskAnalysis }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getMemberName = useMemberNames();
  const { id, previousId, approvedAt, signature } = analysis;
  const levelCounts = useReplicaQuery(listLevelCounts, [id]).data ?? [];

  return (
    <ScreenContent>
      <RiskAnalysisCard analysis={{ ...analysis, levelCounts }} />
      <RowGroup>
        <FactRow label={t('risks.analysisFields.date')} value={formatDate(analysis.date)} />
        <FactRow label={t('risks.analysisFields.nextReviewAt')} value={formatDate(analysis.nextReviewAt)} />
        <FactRow label={t('risks.preparedBy')} value={getMemberName(analysis.createdBy)} />
        <FactRow label={t('risks.analysisFields.team')} value={analysis.team} />
        {approvedAt && (
          <FactRow
            label={t('risks.approvedBy')}
            value={joinParts(getMemberName(analysis.approvedBy), formatDate(approvedAt))}
          />
        )}
      </RowGroup>
      {signature && <SignatureCard signature={signature} />}
      {previousId && (
        <RowGroup>
          <ListRow
            icon="time-outline"
            title={t('risks.revising.previous')}
            subtitle={t('risks.revision', { number: analysis.revision - 1 })}
            onPress={() => navigation.push('RiskAnalysisDetail', { id: previousId })}
          />
        </RowGroup>
      )}
      <RecordHistory type="riskAnalysis" id={id} />
    </ScreenContent>
  );
}
