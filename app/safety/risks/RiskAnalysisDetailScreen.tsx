import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnitOptions } from '@/components/form/UnitField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncNotice } from '@/components/SyncNotice';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { TabStrip } from '@/components/ui/TabStrip';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useReports } from '@/hooks/useReports';
import { useCanEdit, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import {
  buildRiskAnalysisDeletion,
  findNextRevision,
  findRiskAnalysis,
  type RiskAnalysis,
  type RiskAnalysisDetail,
} from '@/models/riskAnalyses';
import { countRiskItems } from '@/models/riskItems';
import type { ScreenProps } from '@/types/navigation';
import { joinParts } from '@/utils/text';
import { getDisplayStatus } from './appearance';
import { buildRiskAnalysisReport } from './report';
import { RiskAnalysisFacts } from './RiskAnalysisFacts';
import { RiskItemList } from './RiskItemList';
import { useRevisionAction } from './useRevisionAction';

const TABS = ['hazards', 'details'] as const;

function NextRevisionBanner({ next: { id, status, revision } }: { next: RiskAnalysis }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isDraft = status === 'draft';
  return (
    <Banner
      tone={isDraft ? 'info' : 'warning'}
      message={t(isDraft ? 'risks.revising.inProgress' : 'risks.revising.superseded', { number: revision })}
      action={{ label: t('risks.revising.open'), onPress: () => navigation.push('RiskAnalysisDetail', { id }) }}
    />
  );
}

function AnalysisDetail({ analysis }: { analysis: RiskAnalysisDetail }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { sharePdf } = useReports();
  const { id, status, syncState } = analysis;
  const [tab, setTab] = useState<(typeof TABS)[number]>('hazards');
  const itemCount = useReplicaQuery(countRiskItems, id).data?.all ?? 0;
  const nextRevision = useReplicaQuery(findNextRevision, id).data;
  const hasOtherUnit = useUnitOptions().some(({ value }) => value !== analysis.unitId);
  const canCopy = usePermission('risk:write') && itemCount > 0 && hasOtherUnit;
  const isWriter = useCanEdit('risk:write', analysis);
  const canEdit = isWriter && status === 'draft';
  const revisionAction = useRevisionAction(analysis);
  const deleteAction = useDeleteAction(buildRiskAnalysisDeletion(analysis));
  const sharing = useOperation(() => sharePdf((context) => buildRiskAnalysisReport(context, analysis)));

  const shareAction: SheetAction = { label: t('common.sharePdf'), icon: 'share-outline', onPress: sharing.run };
  const addAction: ButtonAction | false = canEdit && {
    label: t('risks.items.add'),
    icon: 'add',
    onPress: () => navigation.navigate('RiskItemForm', { analysisId: id }),
  };
  const nextStep = canEdit ? (
    <Button
      label={t('risks.approval.title')}
      icon="shield-checkmark-outline"
      isBusy={sharing.isRunning}
      onPress={() => navigation.navigate('RiskAnalysisApproval', { id })}
    />
  ) : (
    <Button {...shareAction} isBusy={sharing.isRunning} />
  );

  return (
    <Screen
      title={analysis.subject}
      subtitle={joinParts(
        t(`risks.statuses.${getDisplayStatus(analysis)}`),
        t('risks.revision', { number: analysis.revision }),
      )}
      actions={[
        canEdit && {
          label: t('risks.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('RiskAnalysisForm', { id }),
        },
        canEdit && itemCount > 0 && shareAction,
        isWriter && status === 'approved' && nextRevision === null && revisionAction,
        canCopy && {
          label: t('risks.copy.title'),
          icon: 'copy-outline',
          onPress: () => navigation.navigate('RiskAnalysisCopyForm', { id }),
        },
        canEdit && deleteAction,
      ]}
      addAction={tab === 'hazards' && itemCount > 0 && addAction}
      footer={itemCount > 0 && nextStep}
    >
      <TabStrip
        options={TABS.map((value) => ({ value, label: t(`risks.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {(nextRevision || syncState === 'rejected') && (
        <View style={styles.notices}>
          <SyncNotice state={syncState} />
          {nextRevision && <NextRevisionBanner next={nextRevision} />}
        </View>
      )}
      {tab === 'hazards' ? (
        <RiskItemList analysis={analysis} itemCount={itemCount} addAction={addAction} />
      ) : (
        <RiskAnalysisFacts analysis={analysis} />
      )}
    </Screen>
  );
}

export function RiskAnalysisDetailScreen({ route }: ScreenProps<'RiskAnalysisDetail'>): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(findRiskAnalysis, route.params.id);
  return query.data ? (
    <AnalysisDetail key={query.data.id} analysis={query.data} />
  ) : (
    <FallbackScreen title={t('risks.detailTitle')} query={query} />
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
