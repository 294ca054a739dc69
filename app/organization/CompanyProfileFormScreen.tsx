import type { ReactElement } from 'react';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { findOrganization } from '@/models/organization';
import { OrganizationForm } from './OrganizationForm';
import { ProfileFields } from './ProfileFields';
import { formatTimeZone, listTimeZones } from './timeZones';

export function CompanyProfileFormScreen(): ReactElement {
  const t = useTranslate();
  const timeZones = listTimeZones(useReplicaQuery(findOrganization).data?.timeZone);
  return (
    <OrganizationForm title={t('organization.profile.title')}>
      {({ control }) => (
        <>
          <TextField control={control} name="name" kind="name" label={t('organization.fields.name')} />
          <ProfileFields control={control} />
          <SelectField
            control={control}
            name="timeZone"
            icon="globe-outline"
            label={t('organization.fields.timeZone')}
            hint={t('organization.profile.timeZoneHint')}
            options={timeZones.map((value) => ({ value, label: formatTimeZone(value) }))}
          />
        </>
      )}
    </OrganizationForm>
  );
}
