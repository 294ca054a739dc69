import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildRiskAnalysisSave, calculateAnalysisDates } from '@/models/riskAnalyses';
import { countRiskItems } from '@/models/riskItems';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { AnalysisDateFields, validateAnalysisDates } from './AnalysisDateFields';

const METHODS: Schemas['RiskMethod'][] = ['matrix', 'fineKinney'];

interface Props {
  title: string;
  target: EditTarget<'riskAnalysis'>;
  initialUnitId: string | undefined;
}

function RiskAnalysisForm({ title, target, initialUnitId }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const getUnitName = useUnitNames();
  const defaultUnitId = useDefaultUnitId();
  const { id, existing } = target;
  const itemCount = useReplicaQuery(countRiskItems, id).data?.all;
  const form = useRecordForm<Schemas['RiskAnalysisFields']>({
    target,
    schemaName: 'RiskAnalysisFields',
    defaultValues: {
      ...calculateAnalysisDates(getToday(), null),
      unitId: initialUnitId ?? defaultUnitId,
      method: 'matrix',
      title: '',
      team: '',
    },
    validate: validateAnalysisDates,
    onSubmit: (fields) => queueWrite(buildRiskAnalysisSave(target, fields, fields.title ?? getUnitName(fields.unitId))),
    onSaved: existing ? undefined : () => navigation.replace('RiskAnalysisDetail', { id }),
  });
  const { control } = form;
  const [unitId = null, method] = useWatch({ control, name: ['unitId', 'method'] });

  return (
    <FormScreen form={form} title={title} submitLabel={t('risks.save')}>
      {!existing?.previousId && <UnitField control={control} name="unitId" />}
      {(!existing || itemCount === 0) && (
        <SegmentedField
          control={control}
          name="method"
          label={t('risks.analysisFields.method')}
          hint={t(`risks.methodHints.${method}`)}
          options={METHODS.map((value) => ({ value, label: t(`risks.methods.${value}`) }))}
        />
      )}
      <FormProvider {...form}>
        <AnalysisDateFields unitIds={[unitId]} isNew={!existing} />
      </FormProvider>
      <TextField control={control} name="title" label={t('risks.analysisFields.title')} hint={t('risks.titleHint')} />
      <TextField
        control={control}
        name="team"
        kind="multiline"
        label={t('risks.analysisFields.team')}
        hint={t('risks.teamHint')}
      />
    </FormScreen>
  );
}

export function RiskAnalysisFormScreen({ route }: ScreenProps<'RiskAnalysisForm'>): ReactElement {
  const { id, unitId } = route.params;
  const title = useTranslate()(id ? 'risks.edit' : 'risks.add');
  return (
    <EditTargetLoader type="riskAnalysis" id={id} title={title}>
      {(target) => <RiskAnalysisForm title={title} target={target} initialUnitId={unitId} />}
    </EditTargetLoader>
  );
}
