import { type ReactElement, useRef } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { useUnitOptions } from '@/components/form/UnitField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Banner } from '@/components/ui/Banner';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord, useReplicaFactory, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { getDefaultDueDate } from '@/models/actions';
import { calculateAnalysisDates, findRiskAnalysis, type RiskAnalysisDetail } from '@/models/riskAnalyses';
import { buildRiskAnalysisCopy } from '@/models/riskCopies';
import { countRiskItems, listRiskItems } from '@/models/riskItems';
import { parseWithSchema } from '@/services/api/schemas';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { AnalysisDateFields, validateAnalysisDates } from './AnalysisDateFields';

type CopyValues = Schemas['RiskAnalysisDates'] & { unitIds: string[]; dueAt: string };

interface Props {
  analysis: RiskAnalysisDetail;
  refusedCommand: QueuedWrite | undefined;
  /** The unit of `refusedCommand`, unless it is gone. */
  initialUnitIds: string[];
}

function RiskAnalysisCopyForm({ analysis, refusedCommand, initialUnitIds }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const createReplica = useReplicaFactory();
  const { queueWrite } = useWrites();
  const unitOptions = useUnitOptions().filter(({ value }) => value !== analysis.unitId);
  const highCount = useReplicaQuery(countRiskItems, analysis.id).data?.high ?? 0;
  // Cleared once a copy has replaced it, so that submitting again does not reuse its ids.
  const uncorrectedCommand = useRef(refusedCommand);
  const refusedCopy = parseWithSchema('RiskAnalysisCopy', refusedCommand?.request.body);
  const { date, nextReviewAt } = refusedCopy ?? calculateAnalysisDates(getToday(), null);
  const initialDueAt = refusedCopy?.items?.find(({ action }) => action)?.action?.dueAt ?? getDefaultDueDate();
  const form = useSchemaForm<CopyValues>({
    schemaName: 'RiskAnalysisDates',
    refusedCommand,
    defaultValues: { date, nextReviewAt, unitIds: initialUnitIds, dueAt: initialDueAt },
    validate: (values) => ({
      ...validateAnalysisDates(values),
      unitIds: values.unitIds.length === 0 && t('risks.copy.unitsRequired'),
    }),
    onSubmit: (values) => queueCopies(values),
  });
  const { control } = form;
  const selectedUnitIds = useWatch({ control, name: 'unitIds' });

  async function queueCopies({ unitIds, dueAt, ...dates }: CopyValues): Promise<void> {
    const replica = createReplica();
    const items = await listRiskItems(replica, { analysisId: analysis.id });
    for (const [index, unitId] of unitIds.entries()) {
      const replacedCommand = uncorrectedCommand.current;
      const assignment = { ownerUserId: replica.userId, dueAt };
      const request = buildRiskAnalysisCopy(
        analysis,
        items,
        { ...dates, unitId },
        assignment,
        replacedCommand && refusedCopy,
      );
      await queueWrite(request, replacedCommand);
      uncorrectedCommand.current = undefined;
      // If a later unit is refused, submitting again must not repeat this one.
      form.setValue('unitIds', unitIds.slice(index + 1));
    }
    showToast(t('risks.copy.done', { count: unitIds.length }));
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={t('risks.copy.title')} subtitle={analysis.name} submitLabel={t('risks.copy.submit')}>
      <SelectField
        control={control}
        name="unitIds"
        isMultiple
        icon="business-outline"
        label={t('risks.copy.units')}
        hint={t('risks.copy.unitsHint')}
        options={unitOptions}
      />
      <FormProvider {...form}>
        <AnalysisDateFields unitIds={selectedUnitIds} isNew={!refusedCommand} />
      </FormProvider>
      {highCount > 0 && (
        <>
          <Banner tone="info" icon="construct-outline" message={t('risks.copy.highNotice', { count: highCount })} />
          <DatePickerField control={control} name="dueAt" label={t('risks.copy.dueAt')} />
        </>
      )}
    </FormScreen>
  );
}

export function RiskAnalysisCopyFormScreen({ route }: ScreenProps<'RiskAnalysisCopyForm'>): ReactElement {
  const t = useTranslate();
  const { id, refusedCommand } = route.params;
  const title = t('risks.copy.title');
  const analysis = useReplicaQuery(findRiskAnalysis, id);
  const unit = useRecord('unit', parseWithSchema('RiskAnalysisCopy', refusedCommand?.request.body)?.unitId);
  if (!analysis.data) return <FallbackScreen title={title} leading="close" query={analysis} />;
  if (unit.data === undefined) return <FallbackScreen title={title} leading="close" query={unit} />;

  return (
    <RiskAnalysisCopyForm
      analysis={analysis.data}
      refusedCommand={refusedCommand}
      initialUnitIds={unit.data ? [unit.data.id] : []}
    />
  );
}
