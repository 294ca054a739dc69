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
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

interface Props {
  target: EditTarget<'incident'>;
  refusedCommand: QueuedWrite | undefined;
}

function SgkNoticeForm({ target, refusedCommand }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Schemas['SgkNoticeInput']>({
    target,
    refusedCommand,
    schemaName: 'SgkNoticeInput',
    defaultValues: {},
    onSubmit: (input) => queueWrite(buildSgkNotice(target, input), refusedCommand),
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
  const { id, refusedCommand } = route.params;
  return (
    <EditTargetLoader type="incident" id={id} title={t('incidents.sgk.notice')}>
      {(target) => <SgkNoticeForm target={target} refusedCommand={refusedCommand} />}
    </EditTargetLoader>
  );
}
