import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useId } from 'react';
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
import { useReplicaFactory } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId, useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildPersonActivation, buildPersonSave } from '@/models/people';
import { findRefusedCreation } from '@/models/syncQueue';
import type { EditTarget } from '@/models/writes';
import type { Replica } from '@/services/database/replica';
import type { QueuedWrite, WriteRequest } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { hasChecksumError } from '@/utils/checksums';
import { getToday } from '@/utils/dates';
import { describeHolder, type NationalIdHolder, useNationalIdHolder, validateAgainstHolder } from './nationalIdHolder';

interface StoredState {
  identity?: Schemas['PersonIdentity'];
  /** Set if the server refused the PUT that would have created the person. */
  refusedCreation?: QueuedWrite;
}

interface Props extends StoredState {
  title: string;
  target: EditTarget<'person'>;
  unitId: string | null | undefined;
  refusedCommand: QueuedWrite | undefined;
}

async function findStoredState(replica: Replica, id: string | undefined): Promise<StoredState | null> {
  if (!id) return {};
  const identity = await replica.findRecord('personIdentity', id);
  return identity && { identity, refusedCreation: await findRefusedCreation(replica, id) };
}

function PersonForm({ title, target, identity, unitId, refusedCreation, refusedCommand }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const defaultUnitId = useDefaultUnitId();
  const { getNow } = useSession().workspace;
  const isNewEmployee = !target.existing || refusedCreation !== undefined;
  const form = useRecordForm<Schemas['PersonFields']>({
    target,
    refusedCommand,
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
    validate: (fields) => validateAgainstHolder(holder, fields),
    onSubmit: (fields) => queueWrite(buildRequest(fields), refusedCommand ?? refusedCreation),
  });
  const { control } = form;
  const isPrefilled = Boolean(target.existing ?? refusedCommand);
  const nationalId = useWatch({ control, name: 'nationalId' });
  const holder: NationalIdHolder | undefined = useNationalIdHolder(nationalId, {
    excludedId: target.id,
    isNewEmployee,
    activatedId: refusedCommand?.request.recordId,
  });
  // While the form waits for the server, its own overlay already shows the holder as active.
  const holderWarning = holder && !form.formState.isSubmitting && describeHolder(holder);
  const checksumWarning = hasChecksumError(nationalId) && nationalId.length === 11 && t('common.validation.checksum');

  function buildRequest(fields: Schemas['PersonFields']): WriteRequest {
    if (holder?.outcome === 'activation') return buildPersonActivation(holder.person, fields, getNow());
    return buildPersonSave(isNewEmployee ? { id: target.id, existing: null } : target, fields);
  }

  return (
    <FormScreen form={form} title={title}>
      <TextField
        control={control}
        name="fullName"
        kind="name"
        label={t('people.fields.fullName')}
        autoFocus={!isPrefilled}
      />
      <TextField
        control={control}
        name="nationalId"
        kind="digits"
        label={t('people.fields.nationalId')}
        warning={holderWarning ?? checksumWarning}
      />
      <TextField control={control} name="jobTitle" label={t('people.fields.jobTitle')} />
      <FieldRow>
        <UnitField control={control} name="unitId" />
        <DatePickerField control={control} name="hireDate" label={t('people.fields.hireDate')} />
      </FieldRow>
      <MoreDetails control={control} names={['birthDate', 'phone', 'email']} isInitiallyOpen={isPrefilled}>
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
  const { id, unitId, refusedCommand } = route.params;
  const title = t(id ? 'people.edit' : 'people.add');
  const createReplica = useReplicaFactory();
  // Read once, because an activation that replaces a refused creation removes person `id` while the form is open.
  const { data, error, refetch } = useQuery({
    queryKey: ['personForm', useId(), id],
    queryFn: () => findStoredState(createReplica(), id),
  });
  if (!data) return <FallbackScreen title={title} leading="close" query={{ data, error, retry: refetch }} />;

  return (
    <EditTargetLoader type="person" id={id} title={title}>
      {(target) => (
        <PersonForm {...data} title={title} target={target} unitId={unitId} refusedCommand={refusedCommand} />
      )}
    </EditTargetLoader>
  );
}
