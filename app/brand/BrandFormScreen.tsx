import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildBrandSave, buildLetterhead, DEFAULT_ACCENT_COLOR } from '@/models/letterhead';
import { findOrganization } from '@/models/organization';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { AccentColorField } from './AccentColorField';
import { LetterheadPreview } from './LetterheadPreview';
import { LogoField } from './LogoField';

function BrandForm({ target }: { target: EditTarget<'brand'> }): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const organization = useReplicaQuery(findOrganization).data;
  const form = useRecordForm<Schemas['BrandFields']>({
    target,
    schemaName: 'BrandFields',
    defaultValues: { accentColor: DEFAULT_ACCENT_COLOR, logoUrl: null },
    onSubmit: (fields) => queueWrite(buildBrandSave(target, fields)),
  });
  const { control } = form;
  const values = useWatch({ control });

  return (
    <FormScreen form={form} title={t('brand.edit')}>
      <LetterheadPreview letterhead={buildLetterhead(organization, values)} />
      <LogoField control={control} />
      <AccentColorField control={control} />
      <TextField
        control={control}
        name="displayName"
        kind="name"
        label={t('brand.fields.displayName')}
        hint={t('brand.hints.displayName')}
      />
      <TextField
        control={control}
        name="headerText"
        kind="multiline"
        label={t('brand.fields.headerText')}
        hint={t('brand.hints.headerText')}
      />
      <TextField control={control} name="footerText" label={t('brand.fields.footerText')} />
    </FormScreen>
  );
}

export function BrandFormScreen({ route }: ScreenProps<'BrandForm'>): ReactElement {
  const t = useTranslate();
  const { orgId } = useMembership();
  return (
    <EditTargetLoader type="brand" id={route.params.id} title={t('brand.edit')}>
      {(target) => <BrandForm target={{ ...target, id: orgId }} />}
    </EditTargetLoader>
  );
}
