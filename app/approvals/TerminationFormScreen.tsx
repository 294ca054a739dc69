import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Banner } from '@/components/ui/Banner';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNeedsApproval } from '@/hooks/useNeedsApproval';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import type { Person } from '@/models/people';
import { findRegulations } from '@/models/regulations';
import { buildTerminationRequest, calculateNoticeEnd } from '@/models/terminations';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { HoldingsSection } from './Holdings';
import { ShortNoticeWarning } from './ShortNoticeWarning';
import { useTerminationSummary } from './useTerminationSummary';

type Reason = Schemas['TerminationReason'];

const REASONS: Reason[] = [
  'resignation',
  'dismissal',
  'justCause',
  'probation',
  'mutualAgreement',
  'contractEnd',
  'retirement',
  'other',
];

function TerminationForm({ person }: { person: Person }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { sendOnline } = useWrites();
  const needsApproval = useNeedsApproval();
  const summary = useTerminationSummary(person.id).data;
  const noticeReasons = useReplicaQuery(findRegulations).data?.employment.noticeReasons;
  const form = useSchemaForm<Schemas['TerminationInput']>({
    schemaName: 'TerminationInput',
    defaultValues: { terminationDate: getToday(), note: '' },
    onSubmit: async (input) => {
      await sendOnline(buildTerminationRequest(person.id, input));
      showToast(t(needsApproval ? 'approvals.submitted' : 'common.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const [reason, terminationDate] = useWatch({ control, name: ['reason', 'terminationDate'] });
  const noticeWeeks = findNoticeWeeks(reason);

  function findNoticeWeeks(selectedReason: Reason): number | null {
    return summary && noticeReasons?.includes(selectedReason) ? summary.noticeWeeks : null;
  }

  function prefillDate(selectedReason: Reason): void {
    if (form.getFieldState('terminationDate').isTouched) return;
    form.setValue('terminationDate', calculateNoticeEnd(getToday(), findNoticeWeeks(selectedReason) ?? 0));
  }

  return (
    <FormScreen
      form={form}
      title={t('approvals.requestTitles.termination')}
      subtitle={person.fullName}
      submitLabel={t(needsApproval ? 'approvals.submit' : 'termination.confirm')}
      offlineBehavior="onlineOnly"
    >
      <SelectField
        control={control}
        name="reason"
        label={t('termination.fields.reason')}
        options={REASONS.map((value) => ({ value, label: t(`termination.reasons.${value}`) }))}
        onSelect={prefillDate}
      />
      {noticeWeeks !== null && (
        <Banner
          tone="info"
          title={t('termination.noticeTitle', { count: noticeWeeks })}
          message={t('termination.noticeSource')}
        />
      )}
      <DatePickerField
        control={control}
        name="terminationDate"
        label={t('termination.fields.terminationDate')}
        onSelect={(date) => form.setValue('terminationDate', date, { shouldTouch: true })}
      />
      <ShortNoticeWarning noticeDate={getToday()} noticeWeeks={noticeWeeks} terminationDate={terminationDate} />
      <TextField control={control} name="note" kind="multiline" label={t('termination.fields.note')} />
      <HoldingsSection personId={person.id} />
      {!needsApproval && <Banner tone="warning" message={t('approvals.disabledNotice')} />}
    </FormScreen>
  );
}

export function TerminationFormScreen({ route }: ScreenProps<'TerminationForm'>): ReactElement {
  const t = useTranslate();
  const query = useRecord('person', route.params.personId);
  return query.data ? (
    <TerminationForm person={query.data} />
  ) : (
    <FallbackScreen title={t('approvals.requestTitles.termination')} leading="close" query={query} />
  );
}
