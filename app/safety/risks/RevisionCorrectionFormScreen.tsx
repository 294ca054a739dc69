import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Banner } from '@/components/ui/Banner';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaFactory, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { findLatestApprovedRevision, findNextRevision, type RiskAnalysisDetail } from '@/models/riskAnalyses';
import { buildRiskAnalysisRevision, getSourceAnalysisId } from '@/models/riskCopies';
import { listRiskItems } from '@/models/riskItems';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { AnalysisDateFields, validateAnalysisDates } from './AnalysisDateFields';

interface Props {
  previous: RiskAnalysisDetail;
  refusedCommand: QueuedWrite;
}

function RevisionCorrectionForm({ previous, refusedCommand }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const createReplica = useReplicaFactory();
  const { queueWrite } = useWrites();
  const draftId = refusedCommand.request.recordId;
  const next = useReplicaQuery(findNextRevision, previous.id).data;
  const conflictingDraft = next?.id === draftId ? null : next;
  const form = useRecordForm<Schemas['RiskAnalysisDates']>({
    target: { id: draftId, existing: null },
    schemaName: 'RiskAnalysisDates',
    refusedCommand,
    defaultValues: {},
    validate: validateAnalysisDates,
    onSubmit: async (dates) => {
      const items = await listRiskItems(createReplica(), { analysisId: previous.id });
      await queueWrite(buildRiskAnalysisRevision(previous, items, dates, refusedCommand.request), refusedCommand);
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('risks.revision', { number: previous.revision + 1 })}
      subtitle={previous.name}
      submitLabel={t('risks.revising.start')}
      isSubmitDisabled={Boolean(conflictingDraft)}
    >
      {conflictingDraft ? (
        <Banner
          tone="warning"
          message={t('risks.revising.blocked', { number: conflictingDraft.revision })}
          action={{
            label: t('risks.revising.open'),
            onPress: () => navigation.push('RiskAnalysisDetail', { id: conflictingDraft.id }),
          }}
        />
      ) : (
        <Banner tone="info" message={t('risks.revising.basedOn', { number: previous.revision })} />
      )}
      <FormProvider {...form}>
        <AnalysisDateFields unitIds={[previous.unitId]} isNew={false} />
      </FormProvider>
    </FormScreen>
  );
}

/** Corrects a refused revise command. If a later revision was approved meanwhile, the correction revises that one. */
export function RevisionCorrectionFormScreen({ route }: ScreenProps<'RevisionCorrectionForm'>): ReactElement {
  const t = useTranslate();
  const { refusedCommand } = route.params;
  const query = useReplicaQuery(findLatestApprovedRevision, getSourceAnalysisId(refusedCommand.request));
  if (!query.data) return <FallbackScreen title={t('risks.records.riskAnalysis.name')} leading="close" query={query} />;
  return <RevisionCorrectionForm previous={query.data} refusedCommand={refusedCommand} />;
}
