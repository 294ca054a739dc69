import type { ReactElement } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildOrganizationSave } from '@/models/organization';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import { ProfileFields } from './ProfileFields';

function CompanyProfileForm({ target }: { target: EditTarget<'organization'> }): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Schemas['OrganizationFields']>({
    target,
    schemaName: 'OrganizationFields',
    defaultValues: {},
    onSubmit: (fields) => queueWrite(buildOrganizationSave(target, fields)),
  });

  return (
    <FormScreen form={form} title={t('organization.profile.title')}>
      <TextField control={form.control} name="name" kind="name" label={t('organization.fields.name')} />
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}

export function CompanyProfileFormScreen(): ReactElement {
  const t = useTranslate();
  const { orgId } = useMembership();
  return (
    <EditTargetLoader type="organization" id={orgId} title={t('organization.profile.title')}>
      {(target) => <CompanyProfileForm target={target} />}
    </EditTargetLoader>
  );
}
