import type { ReactElement } from 'react';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildSgkNotice } from '@/models/incidents';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

function SgkNoticeForm({ target }: { target: EditTarget<'incident'> }): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Schemas['SgkNoticeInput']>({
    target,
    schemaName: 'SgkNoticeInput',
    defaultValues: {},
    onSubmit: (input) => queueWrite(buildSgkNotice(target, input)),
  });

  return (
    <FormScreen form={form} title={t('incidents.sgk.notice')}>
      <TextField
        control={form.control}
        name="sgkReference"
        label={t('incidents.fields.sgkReference')}
        hint={t('incidents.sgk.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
      <DatePickerField
        control={form.control}
        name="sgkReportedAt"
        isPastOnly
        label={t('incidents.fields.sgkReportedAt')}
        placeholder={t('common.today')}
      />
    </FormScreen>
  );
}

export function SgkNoticeFormScreen({ route }: ScreenProps<'SgkNoticeForm'>): ReactElement {
  const t = useTranslate();
  return (
    <EditTargetLoader type="incident" id={route.params.id} title={t('incidents.sgk.notice')}>
      {(target) => <SgkNoticeForm target={target} />}
    </EditTargetLoader>
  );
}
