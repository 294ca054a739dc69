import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { MoreDetails } from '@/components/form/MoreDetails';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildPersonSave, findPersonByNationalId, isCandidateFile } from '@/models/people';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { hasChecksumError } from '@/utils/checksums';
import { getToday } from '@/utils/dates';

interface Props {
  title: string;
  target: EditTarget<'person'>;
  identity: Schemas['PersonIdentity'] | null | undefined;
  unitId: string | null | undefined;
}

function PersonForm({ title, target, identity, unitId }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const defaultUnitId = useDefaultUnitId();
  const form = useRecordForm<Schemas['PersonFields']>({
    target,
    schemaName: 'PersonFields',
    defaultValues: {
      fullName: '',
      nationalId: identity?.nationalId ?? '',
      jobTitle: '',
      unitId: unitId ?? defaultUnitId,
      hireDate: getToday(),
      birthDate: identity?.birthDate ?? null,
      phone: identity?.phone ?? '',
      email: identity?.email ?? '',
    },
    onSubmit: (fields) => queueWrite(buildPersonSave(target, fields)),
  });
  const { control } = form;
  const nationalId = useWatch({ control, name: 'nationalId' });
  const holder = useReplicaQuery(findPersonByNationalId, nationalId, target.id).data;
  const isFileReused = !target.existing && holder && isCandidateFile(holder);
  const holderKey = isFileReused ? 'people.candidateFileHolder' : 'people.nationalIdHolder';
  const checksumWarning = hasChecksumError(nationalId) && nationalId.length === 11 && t('common.validation.checksum');

  return (
    <FormScreen form={form} title={title}>
      <TextField
        control={control}
        name="fullName"
        kind="name"
        label={t('people.fields.fullName')}
        autoFocus={!target.existing}
      />
      <TextField
        control={control}
        name="nationalId"
        kind="digits"
        label={t('people.fields.nationalId')}
        warning={holder ? t(holderKey, { name: holder.fullName }) : checksumWarning}
      />
      <TextField control={control} name="jobTitle" label={t('people.fields.jobTitle')} />
      <FieldRow>
        <UnitField control={control} name="unitId" />
        <DatePickerField control={control} name="hireDate" label={t('people.fields.hireDate')} />
      </FieldRow>
      <MoreDetails control={control} names={['birthDate', 'phone', 'email']} isInitiallyOpen={Boolean(target.existing)}>
        <DatePickerField
          control={control}
          name="birthDate"
          label={t('people.fields.birthDate')}
          isPastOnly
          isClearable
        />
        <TextField control={control} name="phone" kind="phone" label={t('people.fields.phone')} />
        <TextField control={control} name="email" kind="email" label={t('people.fields.email')} />
      </MoreDetails>
    </FormScreen>
  );
}

export function PersonFormScreen({ route }: ScreenProps<'PersonForm'>): ReactElement {
  const t = useTranslate();
  const { id, unitId } = route.params;
  const title = t(id ? 'people.edit' : 'people.add');
  const identity = useRecord('personIdentity', id);
  if (id && !identity.data) return <FallbackScreen title={title} leading="close" query={identity} />;

  return (
    <EditTargetLoader type="person" id={id} title={title}>
      {(target) => <PersonForm title={title} target={target} identity={identity.data} unitId={unitId} />}
    </EditTargetLoader>
  );
}
