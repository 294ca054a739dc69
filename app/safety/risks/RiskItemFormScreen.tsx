import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { PhotoField } from '@/components/form/PhotoField';
import { TextField } from '@/components/form/TextField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import type { FieldMessages } from '@/hooks/form/schemaResolver';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { translateKey } from '@/locales/i18n';
import { listRefusedPlans } from '@/models/actions';
import type { RiskAnalysisDetail } from '@/models/riskAnalyses';
import { buildRiskItemSave, findItemAndAnalysis, OPTIONAL_ITEM_FIELDS, type RiskItem } from '@/models/riskItems';
import { calculateRating, listScaleFactors, type RiskScale, STAGE_FIELDS } from '@/models/riskScales';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { RatingField } from './RatingField';
import { ResidualRiskField } from './ResidualRiskField';
import { RiskItemActionField } from './RiskItemActionField';

interface Props {
  title: string;
  target: EditTarget<'riskItem'>;
  item: RiskItem | undefined;
  analysis: RiskAnalysisDetail;
}

/** The residual factors are all chosen, or none. */
function validateResidual(scale: RiskScale, values: Schemas['RiskItemFields']): FieldMessages {
  const names = listScaleFactors(scale).map((factor) => STAGE_FIELDS.residual[factor]);
  if (!names.some((name) => values[name])) return {};
  return Object.fromEntries(names.map((name) => [name, !values[name] && translateKey('common.errors.required')]));
}

/** The action inside a refused PUT of the item. The correction sends it again, so the form must be able to change it. */
function findRefusedAction(item: RiskItem | undefined): Schemas['NewAction'] | undefined {
  return item?.syncState === 'rejected' ? listRefusedPlans(item.actions)[0] : undefined;
}

function RiskItemForm({ title, target, item, analysis }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { scale } = analysis;
  const form = useRecordForm<Schemas['RiskItemFields']>({
    target,
    schemaName: 'RiskItemFields',
    defaultValues: { ...OPTIONAL_ITEM_FIELDS, analysisId: analysis.id, hazard: '', action: findRefusedAction(item) },
    validate: (values) => validateResidual(scale, values),
    onSubmit: (fields) => queueWrite(buildRiskItemSave(target, analysis, fields)),
  });
  const { control } = form;
  const [likelihood, frequency, severity, action] = useWatch({
    control,
    name: ['likelihood', 'frequency', 'severity', 'action'],
  });
  const rating = calculateRating(scale, { likelihood, frequency, severity });
  const isActionRequired = Boolean(rating?.isActionRequired) && !item?.actions.length;

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={analysis.name}
      submitLabel={t('risks.items.save')}
      isSubmitDisabled={isActionRequired && !action}
    >
      <TextField control={control} name="hazard" label={t('risks.itemFields.hazard')} />
      <RatingField control={control} scale={scale} stage="initial" />
      <TextField control={control} name="controls" label={t('risks.itemFields.controls')} />
      <RiskItemActionField form={form} action={action} unitId={analysis.unitId} isRequired={isActionRequired} />
      <PhotoField control={control} name="photoUrls" label={t('risks.itemFields.photoUrls')} />
      <ResidualRiskField form={form} scale={scale} />
    </FormScreen>
  );
}

export function RiskItemFormScreen({ route }: ScreenProps<'RiskItemForm'>): ReactElement {
  const t = useTranslate();
  const { id } = route.params;
  const title = t(id ? 'risks.items.edit' : 'risks.items.add');
  const query = useReplicaQuery(findItemAndAnalysis, route.params);
  if (!query.data) return <FallbackScreen title={title} leading="close" query={query} />;

  const { item, analysis } = query.data;
  return (
    <EditTargetLoader
      type="riskItem"
      id={id}
      draftKey={`riskItem:${analysis.method}:${id ?? analysis.id}`}
      title={title}
    >
      {(target) => <RiskItemForm title={title} target={target} item={item} analysis={analysis} />}
    </EditTargetLoader>
  );
}
