import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { type Coordinates, LocationField } from '@/components/form/LocationField';
import { MoreDetails } from '@/components/form/MoreDetails';
import { NumberField } from '@/components/form/NumberField';
import { PersonField } from '@/components/form/PersonField';
import { PhotoField } from '@/components/form/PhotoField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useDefaultUnitId, useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildIncidentSave, getIncidentDraftKey, type IncidentType } from '@/models/incidents';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { INCIDENT_TYPES } from './appearance';

const NO_INJURY = { personId: null, injury: null, lostDays: 0, isFatal: false, incapacityDegree: 0 };

interface Props {
  title: string;
  target: EditTarget<'incident'>;
  initialType: IncidentType;
}

function IncidentForm({ title, target, initialType }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { getNow } = useSession().workspace;
  const unitId = useDefaultUnitId();
  const form = useRecordForm<Schemas['IncidentFields']>({
    target,
    schemaName: 'IncidentFields',
    defaultValues: {
      type: initialType,
      description: '',
      occurredAt: getNow().toISOString(),
      unitId,
      photoUrls: [],
      lat: null,
      lng: null,
      witnesses: null,
      ...NO_INJURY,
    },
    onSubmit: (fields) =>
      queueWrite(buildIncidentSave(target, fields.type === 'accident' ? fields : { ...fields, ...NO_INJURY })),
  });
  const { control } = form;
  const hasCoordinates = useWatch({ control, name: 'lat' }) !== null;
  const isAccident = useWatch({ control, name: 'type' }) === 'accident';
  const isBlank = !target.existing && !target.draft;

  function setCoordinates({ lat, lng }: Coordinates): void {
    form.setValue('lat', lat);
    form.setValue('lng', lng);
  }

  return (
    <FormScreen form={form} title={title} submitLabel={t('incidents.save')}>
      <SegmentedField
        control={control}
        name="type"
        options={INCIDENT_TYPES.map((type) => ({ value: type, label: t(`incidents.types.${type}`) }))}
      />
      <TextField
        control={control}
        name="description"
        kind="multiline"
        label={t('incidents.fields.description')}
        autoFocus={isBlank}
      />
      {isAccident && (
        <>
          <PersonField control={control} name="personId" isClearable label={t('incidents.fields.personId')} />
          <TextField
            control={control}
            name="injury"
            label={t('incidents.fields.injury')}
            placeholder={t('incidents.injuryPlaceholder')}
          />
        </>
      )}
      <PhotoField control={control} name="photoUrls" label={t('incidents.fields.photoUrls')} />
      <FieldRow>
        <DatePickerField
          control={control}
          name="occurredAt"
          mode="datetime"
          isPastOnly
          label={t('incidents.fields.occurredAt')}
        />
        <UnitField control={control} name="unitId" />
      </FieldRow>
      <LocationField hasCoordinates={hasCoordinates} shouldLocateOnOpen={isBlank} onChange={setCoordinates} />
      <MoreDetails
        control={control}
        names={['lostDays', 'incapacityDegree', 'witnesses']}
        isInitiallyOpen={target.existing !== null}
      >
        {isAccident && (
          <>
            <NumberField
              control={control}
              name="lostDays"
              kind="integer"
              label={t('incidents.fields.lostDays')}
              selectTextOnFocus
            />
            <NumberField
              control={control}
              name="incapacityDegree"
              kind="decimal"
              label={t('incidents.fields.incapacityDegree')}
              selectTextOnFocus
            />
            <SwitchField control={control} name="isFatal" label={t('incidents.fields.isFatal')} />
          </>
        )}
        <TextField
          control={control}
          name="witnesses"
          kind="multiline"
          label={t('incidents.fields.witnesses')}
          hint={t('incidents.witnessesHint')}
        />
      </MoreDetails>
    </FormScreen>
  );
}

export function IncidentFormScreen({ route }: ScreenProps<'IncidentForm'>): ReactElement {
  const t = useTranslate();
  const { id, type = 'nearMiss' } = route.params;
  const title = t(id ? 'incidents.edit' : 'incidents.report');
  return (
    <EditTargetLoader type="incident" id={id} draftKey={getIncidentDraftKey(id ?? type)} title={title}>
      {(target) => <IncidentForm title={title} target={target} initialType={type} />}
    </EditTargetLoader>
  );
}
