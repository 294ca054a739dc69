import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildFirmSave, type Firm, FIRM_KINDS } from '@/models/firms';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { hasChecksumError } from '@/utils/checksums';

interface Props {
  title: string;
  target: EditTarget<'firm'>;
  kind: Firm['kind'];
}

function FirmForm({ title, target, kind }: Props): ReactElement {
  const t = useTranslate();
  const { sendOnline } = useWrites();
  const form = useRecordForm<Schemas['FirmFields']>({
    target,
    schemaName: 'FirmFields',
    defaultValues: { name: '', kind, taxNo: '' },
    savedMessage: target.existing ? undefined : t('firms.added'),
    onSubmit: (fields) => sendOnline(buildFirmSave(target, fields)),
  });
  const { control } = form;
  const taxNo = useWatch({ control, name: 'taxNo' });

  return (
    <FormScreen form={form} title={title} offlineBehavior="onlineOnly">
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('firms.fields.name')}
        autoFocus={!target.existing}
      />
      <TextField
        control={control}
        name="taxNo"
        kind="digits"
        label={t('firms.fields.taxNo')}
        warning={hasChecksumError(taxNo) && t('common.validation.checksum')}
      />
      <SelectField
        control={control}
        name="kind"
        label={t('firms.fields.kind')}
        options={FIRM_KINDS.map((value) => ({
          value,
          label: t(`firms.kinds.${value}`),
          description: t(`firms.kindHints.${value}`),
        }))}
      />
      <TextField control={control} name="phone" kind="phone" label={t('firms.fields.phone')} />
      <TextField control={control} name="email" kind="email" label={t('firms.fields.email')} />
    </FormScreen>
  );
}

export function FirmFormScreen({ route }: ScreenProps<'FirmForm'>): ReactElement {
  const t = useTranslate();
  const { id, kind = 'safety' } = route.params;
  const title = t(id ? 'firms.edit' : 'firms.add');
  return (
    <EditTargetLoader type="firm" id={id} title={title}>
      {(target) => <FirmForm title={title} target={target} kind={kind} />}
    </EditTargetLoader>
  );
}
