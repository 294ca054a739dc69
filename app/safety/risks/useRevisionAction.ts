import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaFactory } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { calculateAnalysisDates, findReviewYears, type RiskAnalysisDetail } from '@/models/riskAnalyses';
import { buildRiskAnalysisRevision } from '@/models/riskCopies';
import { listRiskItems } from '@/models/riskItems';
import { getToday } from '@/utils/dates';

/** The menu entry that confirms and queues the next revision, then opens it. */
export function useRevisionAction(analysis: RiskAnalysisDetail): SheetAction {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const createReplica = useReplicaFactory();
  const { queueWrite } = useWrites();
  const revision = useOperation(async () => {
    const replica = createReplica();
    const items = await listRiskItems(replica, { analysisId: analysis.id });
    const dates = calculateAnalysisDates(getToday(), await findReviewYears(replica, [analysis.unitId]));
    const request = buildRiskAnalysisRevision(analysis, items, dates);
    await queueWrite(request);
    navigation.replace('RiskAnalysisDetail', { id: request.recordId });
  }, t('risks.records.riskAnalysis.events.revise'));

  return {
    label: t('risks.revising.start'),
    icon: 'git-branch-outline',
    confirmation: {
      title: t('risks.revising.confirmTitle', { number: analysis.revision + 1 }),
      message: t('risks.revising.confirmMessage'),
    },
    onPress: revision.run,
  };
}
