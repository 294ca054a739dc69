import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { type Coordinates, LocationField } from '@/components/form/LocationField';
import { MoreDetails } from '@/components/form/MoreDetails';
import { NumberField } from '@/components/form/NumberField';
import { PhotoField } from '@/components/form/PhotoField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useDefaultUnitId, useMembership, useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildVisitSave, getVisitDraftKey } from '@/models/visits';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { RouteList, ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { RecommendationsField } from './RecommendationsField';
import { VisitorFields } from './VisitorFields';

const DEFAULT_MINUTES = 60;

interface Props extends Omit<RouteList['VisitForm'], 'id'> {
  title: string;
  target: EditTarget<'visit'>;
}

function VisitForm({ title, target, module, contract, unitId, visitor }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { userId } = useSession().workspace;
  const membership = useMembership();
  const { firmId } = visitor ?? membership;
  const defaultUnitId = useDefaultUnitId();
  const form = useRecordForm<Required<Schemas['VisitFields']>>({
    target,
    schemaName: 'VisitFields',
    defaultValues: {
      module,
      date: getToday(),
      minutes: DEFAULT_MINUTES,
      unitId: contract?.unitId ?? unitId ?? defaultUnitId,
      visitorUserId: visitor?.id ?? userId,
      firmId: contract?.firmId ?? firmId,
      contractId: contract?.id ?? null,
      notes: null,
      recommendations: [],
      lat: null,
      lng: null,
      photoUrls: [],
    },
    onSubmit: (fields) => queueWrite(buildVisitSave(target, fields)),
  });
  const { control } = form;
  const hasCoordinates = useWatch({ control, name: 'lat' }) !== null;

  function setCoordinates({ lat, lng }: Coordinates): void {
    form.setValue('lat', lat);
    form.setValue('lng', lng);
  }

  /** The stored contract may not cover a corrected date or unit, so the server chooses again. */
  function resetContract(): void {
    if (target.existing) form.setValue('contractId', null);
  }

  return (
    <FormScreen form={form} title={title} submitLabel={t('visits.save')}>
      <FieldRow>
        <DatePickerField
          control={control}
          name="date"
          isPastOnly
          label={t('visits.fields.date')}
          onSelect={resetContract}
        />
        <NumberField
          control={control}
          name="minutes"
          kind="integer"
          selectTextOnFocus
          suffix={t('visits.minuteUnit')}
          label={t('visits.fields.minutes')}
        />
      </FieldRow>
      <UnitField control={control} name="unitId" onSelect={resetContract} />
      <TextField control={control} name="notes" kind="multiline" label={t('visits.fields.notes')} />
      <RecommendationsField control={control} />
      <PhotoField control={control} name="photoUrls" label={t('visits.fields.photoUrls')} />
      <LocationField
        hasCoordinates={hasCoordinates}
        shouldLocateOnOpen={!target.existing && !target.draft}
        onChange={setCoordinates}
      />
      <MoreDetails
        control={control}
        names={['visitorUserId', 'firmId', 'contractId']}
        isInitiallyOpen={firmId === null || visitor !== undefined}
      >
        <VisitorFields form={form} />
      </MoreDetails>
    </FormScreen>
  );
}

export function VisitFormScreen({ route }: ScreenProps<'VisitForm'>): ReactElement {
  const t = useTranslate();
  const { id, module = 'safety', ...prefill } = route.params;
  const title = t(id ? 'visits.edit' : 'visits.add');
  return (
    <EditTargetLoader type="visit" id={id} draftKey={getVisitDraftKey(id ?? module)} title={title}>
      {(target) => <VisitForm title={title} target={target} module={module} {...prefill} />}
    </EditTargetLoader>
  );
}
