import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';
import { hasChecksumError } from '@/utils/checksums';
import { HazardClassField } from './HazardClassField';
import { SgkNoField } from './SgkNoField';

/** Every profile field except the name. */
export function ProfileFields({ control }: { control: Control<Schemas['OrganizationFields']> }): ReactElement {
  const t = useTranslate();
  const taxNo = useWatch({ control, name: 'taxNo' });
  return (
    <>
      <SectionHeader title={t('organization.profile.registration')} />
      <TextField control={control} name="taxOffice" kind="name" label={t('organization.fields.taxOffice')} />
      <TextField
        control={control}
        name="taxNo"
        kind="digits"
        label={t('organization.fields.taxNo')}
        warning={hasChecksumError(taxNo) && t('common.validation.checksum')}
      />
      <SgkNoField control={control} name="sgkNo" />
      <TextField
        control={control}
        name="naceCode"
        kind="digits"
        label={t('organization.fields.naceCode')}
        hint={t('organization.profile.naceCodeHint')}
      />
      <HazardClassField control={control} name="hazardClass" hint={t('organization.profile.hazardClassHint')} />
      <SectionHeader title={t('organization.profile.contact')} />
      <TextField control={control} name="phone" kind="phone" label={t('organization.fields.phone')} />
      <TextField control={control} name="email" kind="email" label={t('organization.fields.email')} />
      <TextField control={control} name="address" kind="name" label={t('organization.fields.address')} />
      <FieldRow>
        <TextField control={control} name="district" kind="name" label={t('organization.fields.district')} />
        <TextField control={control} name="province" kind="name" label={t('organization.fields.province')} />
      </FieldRow>
    </>
  );
}
