import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { MoreDetails } from '@/components/form/MoreDetails';
import { PersonField } from '@/components/form/PersonField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildMemberSave, type MemberFormValues } from '@/models/members';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { RestrictionFields } from './RestrictionFields';

const ROLES: Schemas['Role'][] = ['field', 'ops', 'safety', 'physician', 'hazmat', 'hr', 'admin'];

interface Props {
  title: string;
  target: EditTarget<'member'>;
  defaults: Pick<MemberFormValues, 'role' | 'firmId'>;
}

function MemberForm({ title, target, defaults }: Props): ReactElement {
  const t = useTranslate();
  const { sendOnline } = useWrites();
  const isInvitation = !target.existing;
  const form = useRecordForm<MemberFormValues>({
    target,
    schemaName: isInvitation ? 'InvitationInput' : 'MemberEditFields',
    defaultValues: { name: '', unitScope: [], phone: null, personId: null, ...defaults },
    savedMessage: isInvitation ? t('members.invitationSent') : undefined,
    onSubmit: (fields) => sendOnline(buildMemberSave(target, fields)),
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={target.existing?.email ?? undefined}
      submitLabel={t(isInvitation ? 'members.sendInvitation' : 'common.save')}
      offlineBehavior="onlineOnly"
    >
      <TextField control={control} name="name" kind="name" label={t('members.fields.name')} autoFocus={isInvitation} />
      {isInvitation && <TextField control={control} name="email" kind="email" label={t('members.fields.email')} />}
      <SelectField
        control={control}
        name="role"
        label={t('members.fields.role')}
        hint={t(`members.roleDescriptions.${role}`)}
        options={ROLES.map((value) => ({
          value,
          label: t(`common.roles.${value}`),
          description: t(`members.roleDescriptions.${value}`),
        }))}
      />
      {target.existing?.role === 'physician' && role !== 'physician' && (
        <Banner tone="warning" message={t('health.access.departureWarning')} />
      )}
      {role !== 'admin' && <RestrictionFields form={form} />}
      <MoreDetails control={control} names={['phone', 'personId']} isInitiallyOpen={!isInvitation}>
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={t('members.fields.phone')}
          hint={t('members.hints.phone')}
        />
        <PersonField
          control={control}
          name="personId"
          label={t('members.fields.personId')}
          hint={t('members.hints.personId')}
          isClearable
        />
      </MoreDetails>
    </FormScreen>
  );
}

export function MemberFormScreen({ route }: ScreenProps<'MemberForm'>): ReactElement {
  const t = useTranslate();
  const { id, role = 'field', firmId = null } = route.params;
  const title = t(id ? 'members.edit' : 'members.invite');
  return (
    <EditTargetLoader type="member" id={id} title={title}>
      {(target) => <MemberForm title={title} target={target} defaults={{ role, firmId }} />}
    </EditTargetLoader>
  );
}
