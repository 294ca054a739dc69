import type { ReactElement } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSignature } from '@/components/useSignature';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildRiskAnalysisApproval, findRiskAnalysis, hasUnsentChanges, listLevelCounts } from '@/models/riskAnalyses';
import type { ScreenProps } from '@/types/navigation';
import { RiskAnalysisCard } from './RiskAnalysisCard';

export function RiskAnalysisApprovalScreen({ navigation, route }: ScreenProps<'RiskAnalysisApproval'>): ReactElement {
  const t = useTranslate();
  const { id } = route.params;
  const { sendOnline } = useWrites();
  const { isOnline } = useConnectivity();
  const signature = useSignature('safety');
  const query = useReplicaQuery(findRiskAnalysis, id);
  const levelCounts = useReplicaQuery(listLevelCounts, [id]).data ?? [];
  // Approval locks the analysis, so the server would refuse a change that arrives after it.
  const isBlocked = useReplicaQuery(hasUnsentChanges, id).data;
  const approval = useOperation(async () => {
    await sendOnline(buildRiskAnalysisApproval(id, await signature.uploadSignature()));
    navigation.goBack();
  }, t('risks.records.riskAnalysis.events.approve'));

  const title = t('risks.approval.title');
  const analysis = query.data;
  if (!analysis) return <FallbackScreen title={title} leading="close" query={query} />;

  return (
    <Screen
      leading="close"
      title={title}
      subtitle={analysis.name}
      footer={
        <Button
          label={t('risks.approval.submit')}
          isBusy={approval.isRunning}
          isDisabled={!isOnline || isBlocked !== false || signature.isMissing}
          onPress={approval.run}
        />
      }
    >
      <ScreenContent>
        <OfflineNotice behavior="onlineOnly" />
        {isBlocked && <Banner tone="warning" icon="sync-outline" message={t('risks.approval.unsynced')} />}
        <RiskAnalysisCard analysis={{ ...analysis, levelCounts }} />
        <Banner
          tone="info"
          icon="lock-closed-outline"
          message={t(analysis.previousId ? 'risks.approval.supersedes' : 'risks.approval.message', {
            number: analysis.revision - 1,
          })}
        />
        {signature.pad}
      </ScreenContent>
    </Screen>
  );
}
