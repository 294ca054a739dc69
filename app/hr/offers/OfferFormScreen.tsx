import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { type ApplicationDetails, findApplication, getApplicationTitle } from '@/models/applications';
import { buildOfferSave } from '@/models/offers';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { addToDate, getToday } from '@/utils/dates';
import { formatLira, hasAtMostTwoDecimals } from '@/utils/money';

const DEFAULT_LEAD_DAYS = 14;
const SALARY_BASES = ['gross', 'net'] as const;

interface Props {
  title: string;
  target: EditTarget<'offer'>;
}

function OfferForm({ title, target, application }: Props & { application: ApplicationDetails }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  // A counter-offer starts from the declined one.
  const previousOffer = application.offers.find((offer) => offer.status === 'declined');
  const form = useRecordForm<Schemas['OfferFields']>({
    target,
    schemaName: 'OfferFields',
    defaultValues: {
      applicationId: application.id,
      salary: previousOffer?.salary,
      salaryBasis: previousOffer?.salaryBasis ?? 'gross',
      startAt: addToDate(getToday(), DEFAULT_LEAD_DAYS, 'day'),
      terms: previousOffer?.terms ?? '',
    },
    validate: (fields) => ({ salary: !hasAtMostTwoDecimals(fields.salary) && t('hr.errors.salary_precision') }),
    onSubmit: (fields) => queueWrite(buildOfferSave(target, application, fields)),
    onSaved: target.existing ? undefined : () => navigation.replace('OfferDetail', { id: target.id }),
  });
  const { control } = form;
  const salary = useWatch({ control, name: 'salary' });

  return (
    <FormScreen form={form} title={title} subtitle={getApplicationTitle(application)}>
      <NumberField
        control={control}
        name="salary"
        kind="money"
        label={t('hr.offers.fields.salary')}
        suffix="₺"
        hint={Number.isFinite(salary) ? formatLira(salary) : undefined}
        autoFocus={!target.existing}
      />
      <SegmentedField
        control={control}
        name="salaryBasis"
        options={SALARY_BASES.map((value) => ({ value, label: t(`hr.offers.bases.${value}`) }))}
      />
      <DatePickerField control={control} name="startAt" label={t('hr.offers.fields.startAt')} />
      <TextField
        control={control}
        name="terms"
        kind="multiline"
        label={t('hr.offers.fields.terms')}
        hint={t('hr.offers.termsHint')}
      />
    </FormScreen>
  );
}

function ApplicationLoader({
  applicationId = '',
  ...formProps
}: Props & { applicationId: string | undefined }): ReactElement {
  const query = useReplicaQuery(findApplication, applicationId);
  return query.data ? (
    <OfferForm {...formProps} application={query.data} />
  ) : (
    <FallbackScreen title={formProps.title} leading="close" query={query} />
  );
}

export function OfferFormScreen({ route }: ScreenProps<'OfferForm'>): ReactElement {
  const t = useTranslate();
  const { id, applicationId } = route.params;
  const title = t(id ? 'hr.offers.edit' : 'hr.offers.add');
  return (
    <EditTargetLoader type="offer" id={id} title={title}>
      {(target) => (
        <ApplicationLoader
          title={title}
          target={target}
          applicationId={target.existing?.applicationId ?? applicationId}
        />
      )}
    </EditTargetLoader>
  );
}
