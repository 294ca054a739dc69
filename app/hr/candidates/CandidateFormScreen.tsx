import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FileField } from '@/components/form/FileField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoreDetails } from '@/components/form/MoreDetails';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildApplicationCreation } from '@/models/applications';
import { buildCandidateSave, findDuplicateCandidate, type IdentifyingField } from '@/models/candidates';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

const INPUT_KINDS = { fullName: 'name', phone: 'phone', email: 'email' } as const;

interface ContactFieldProps {
  control: Control<Schemas['CandidateFields']>;
  name: IdentifyingField;
  candidateId: string;
  autoFocus?: boolean;
}

/** Warns, without blocking the save, if another candidate has the same value. */
function ContactField({ control, name, candidateId, autoFocus }: ContactFieldProps): ReactElement {
  const t = useTranslate();
  const value = useWatch({ control, name }) ?? '';
  const duplicate = useReplicaQuery(findDuplicateCandidate, candidateId, name, value).data;
  return (
    <TextField
      control={control}
      name={name}
      kind={INPUT_KINDS[name]}
      label={t(`hr.candidates.fields.${name}`)}
      warning={duplicate ? t(`hr.candidates.duplicate.${name}`, { name: duplicate.fullName }) : false}
      autoFocus={autoFocus}
    />
  );
}

interface Props {
  title: string;
  target: EditTarget<'candidate'>;
  postingId: string | undefined;
}

function CandidateForm({ title, target, postingId }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const unitId = useDefaultUnitId();
  const candidateId = target.id;
  const form = useRecordForm<Schemas['CandidateFields']>({
    target,
    schemaName: 'CandidateFields',
    defaultValues: { fullName: '', phone: '', email: '', cvUrl: null, notes: '', unitId },
    onSubmit: async (fields) => {
      await queueWrite(buildCandidateSave(target, fields));
      if (postingId) await queueWrite(buildApplicationCreation({ postingId, candidateId }, fields.fullName));
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title}>
      <ContactField control={control} name="fullName" candidateId={candidateId} autoFocus={!target.existing} />
      <ContactField control={control} name="phone" candidateId={candidateId} />
      <ContactField control={control} name="email" candidateId={candidateId} />
      <FileField control={control} name="cvUrl" label={t('hr.candidates.fields.cvUrl')} />
      <TextField control={control} name="notes" kind="multiline" label={t('hr.candidates.fields.notes')} />
      <MoreDetails control={control} names={['unitId']}>
        <UnitField control={control} name="unitId" hint={t('hr.candidates.unitHint')} />
      </MoreDetails>
    </FormScreen>
  );
}

export function CandidateFormScreen({ route }: ScreenProps<'CandidateForm'>): ReactElement {
  const t = useTranslate();
  const { id, postingId } = route.params;
  const title = t(id ? 'hr.candidates.edit' : 'hr.candidates.add');
  return (
    <EditTargetLoader type="candidate" id={id} title={title}>
      {(target) => <CandidateForm title={title} target={target} postingId={postingId} />}
    </EditTargetLoader>
  );
}
