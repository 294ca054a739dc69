import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { useUnitOptions } from '@/components/form/UnitField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Banner } from '@/components/ui/Banner';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaFactory, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { getDefaultDueDate } from '@/models/actions';
import { calculateAnalysisDates, findRiskAnalysis, type RiskAnalysisDetail } from '@/models/riskAnalyses';
import { buildRiskAnalysisCopy } from '@/models/riskCopies';
import { countRiskItems, listRiskItems } from '@/models/riskItems';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { AnalysisDateFields, validateAnalysisDates } from './AnalysisDateFields';

type CopyValues = Schemas['RiskAnalysisDates'] & { unitIds: string[]; dueAt: string };

function RiskAnalysisCopyForm({ analysis }: { analysis: RiskAnalysisDetail }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const createReplica = useReplicaFactory();
  const { queueWrite } = useWrites();
  const unitOptions = useUnitOptions().filter(({ value }) => value !== analysis.unitId);
  const highCount = useReplicaQuery(countRiskItems, analysis.id).data?.high ?? 0;
  const form = useSchemaForm<CopyValues>({
    schemaName: 'RiskAnalysisDates',
    defaultValues: { ...calculateAnalysisDates(getToday(), null), unitIds: [], dueAt: getDefaultDueDate() },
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
      await queueWrite(
        buildRiskAnalysisCopy(analysis, items, { ...dates, unitId }, { ownerUserId: replica.userId, dueAt }),
      );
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
        <AnalysisDateFields unitIds={selectedUnitIds} isNew />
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
  const query = useReplicaQuery(findRiskAnalysis, route.params.id);
  return query.data ? (
    <RiskAnalysisCopyForm analysis={query.data} />
  ) : (
    <FallbackScreen title={t('risks.copy.title')} leading="close" query={query} />
  );
}
