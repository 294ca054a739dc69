import type { ReactElement } from 'react';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FileField } from '@/components/form/FileField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoreDetails } from '@/components/form/MoreDetails';
import { SegmentedField } from '@/components/form/SegmentedField';
import { StartDateField } from '@/components/form/StartDateField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { ANALYSIS_KINDS, buildWorkplaceAnalysisSave, type WorkplaceAnalysis } from '@/models/workplaceAnalyses';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { calculateNextDueDate, findDateOrderError } from '../shared/dueDates';

const RESULTS = ['awaited', 'compliant', 'nonCompliant'] as const;

interface Props {
  title: string;
  target: EditTarget<'workplaceAnalysis'>;
  previous: WorkplaceAnalysis | undefined;
}

function AnalysisForm({ title, target, previous }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const defaultUnitId = useDefaultUnitId();
  const form = useRecordForm<Required<Schemas['WorkplaceAnalysisFields']>>({
    target,
    schemaName: 'WorkplaceAnalysisFields',
    defaultValues: {
      kind: previous?.kind ?? 'water',
      title: previous?.title ?? '',
      laboratory: previous?.laboratory ?? null,
      unitId: previous?.unitId ?? defaultUnitId,
      result: 'awaited',
      sampledAt: getToday(),
      nextDueAt: calculateNextDueDate(previous?.sampledAt, previous?.nextDueAt),
      findings: null,
      reportUrl: null,
    },
    validate: ({ sampledAt, nextDueAt }) => ({ nextDueAt: findDateOrderError(sampledAt, nextDueAt) }),
    onSubmit: (fields) => queueWrite(buildWorkplaceAnalysisSave(target, fields)),
    onSaved: previous && (() => navigation.popTo('WorkplaceAnalysisDetail', { id: target.id })),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title}>
      <SegmentedField
        control={control}
        name="kind"
        options={ANALYSIS_KINDS.map((value) => ({ value, label: t(`analyses.kinds.${value}`) }))}
      />
      <TextField
        control={control}
        name="title"
        label={t('analyses.fields.title')}
        placeholder={t('analyses.titleExample')}
      />
      <UnitField control={control} name="unitId" />
      <SegmentedField
        control={control}
        name="result"
        label={t('analyses.fields.result')}
        options={RESULTS.map((value) => ({ value, label: t(`analyses.results.${value}`) }))}
      />
      <FieldRow>
        <StartDateField control={control} name="sampledAt" dueName="nextDueAt" label={t('analyses.fields.sampledAt')} />
        <DatePickerField control={control} name="nextDueAt" isClearable label={t('analyses.fields.nextDueAt')} />
      </FieldRow>
      <FileField control={control} name="reportUrl" label={t('analyses.fields.reportUrl')} />
      <MoreDetails
        control={control}
        names={['laboratory', 'findings']}
        isInitiallyOpen={Boolean(target.existing ?? previous)}
      >
        <TextField control={control} name="laboratory" kind="name" label={t('analyses.fields.laboratory')} />
        <TextField control={control} name="findings" kind="multiline" label={t('analyses.fields.findings')} />
      </MoreDetails>
    </FormScreen>
  );
}

export function AnalysisFormScreen({ route }: ScreenProps<'WorkplaceAnalysisForm'>): ReactElement {
  const t = useTranslate();
  const { id, previous } = route.params;
  const title = t(id ? 'analyses.edit' : 'analyses.add');
  return (
    <EditTargetLoader type="workplaceAnalysis" id={id} title={title}>
      {(target) => <AnalysisForm title={title} target={target} previous={previous} />}
    </EditTargetLoader>
  );
}
