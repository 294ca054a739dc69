import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoreDetails } from '@/components/form/MoreDetails';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Banner } from '@/components/ui/Banner';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useNeedsApproval } from '@/hooks/useNeedsApproval';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildHireRequest, findCurrentOffer, findHireTarget, type HireTarget } from '@/models/applications';
import { findPersonByNationalId } from '@/models/people';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { hasChecksumError } from '@/utils/checksums';
import { addToDate, getToday } from '@/utils/dates';
import { formatDate } from '@/utils/format';

function HireForm({ application, hasCandidateFile }: HireTarget): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const { sendOnline } = useWrites();
  const needsApproval = useNeedsApproval();
  // Fixed on opening, because the request itself creates the file while the form is still on screen.
  const [needsIdentity] = useState(!hasCandidateFile);
  const { candidate, posting } = application;
  const offer = findCurrentOffer(application);
  const form = useSchemaForm<Schemas['HireInput']>({
    schemaName: 'HireInput',
    defaultValues: {
      nationalId: needsIdentity ? '' : undefined,
      hireDate: offer?.startAt ?? addToDate(getToday(), 1, 'day'),
      unitId: posting.unitId,
      jobTitle: posting.title,
    },
    onSubmit: async (input) => {
      await sendOnline(buildHireRequest(application.id, input));
      showToast(t(needsApproval ? 'approvals.submitted' : 'common.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const { nationalId = '', hireDate, unitId, jobTitle } = useWatch({ control });
  const holder = useReplicaQuery(findPersonByNationalId, nationalId, '').data;
  const isHolderEmployed = holder?.status === 'active' || holder?.status === 'terminationPending';
  const checksumWarning = hasChecksumError(nationalId) && nationalId.length === 11 && t('common.validation.checksum');
  // An existing file keeps its own identity details.
  const isNewFile = needsIdentity && !holder;
  const hireDateField = <DatePickerField control={control} name="hireDate" label={t('hr.offers.fields.startAt')} />;
  const unitField = <UnitField control={control} name="unitId" isRequired={posting.unitId !== null} />;

  return (
    <FormScreen
      form={form}
      title={t('approvals.requestTitles.hire')}
      subtitle={candidate.fullName}
      submitLabel={t(needsApproval ? 'approvals.submit' : 'hr.hire.start')}
      offlineBehavior="onlineOnly"
    >
      {needsIdentity && (
        <TextField
          control={control}
          name="nationalId"
          kind="digits"
          label={t('people.fields.nationalId')}
          warning={isHolderEmployed ? t('people.nationalIdHolder', { name: holder.fullName }) : checksumWarning}
          autoFocus
        />
      )}
      {holder?.status === 'terminated' && (
        <Banner tone="info" message={t('hr.hire.formerEmployee', { name: holder.fullName })} />
      )}
      {!offer && hireDateField}
      {!posting.unitId && unitField}
      <SectionHeader title={t('hr.hire.carriedOver')} />
      <RowGroup>
        <FactRow label={t('people.fields.jobTitle')} value={jobTitle} />
        {posting.unitId && <FactRow label={t('common.unit')} value={getUnitName(unitId)} />}
        {offer && <FactRow label={t('hr.offers.fields.startAt')} value={hireDate && formatDate(hireDate)} />}
        {isNewFile && candidate.phone && <FactRow label={t('people.fields.phone')} value={candidate.phone} />}
        {isNewFile && candidate.email && <FactRow label={t('people.fields.email')} value={candidate.email} />}
        {candidate.cvUrl && (
          <FactRow label={t('hr.candidates.fields.cvUrl')} value={t('common.fileCount', { count: 1 })} />
        )}
      </RowGroup>
      <MoreDetails control={control} names={['jobTitle', 'birthDate']}>
        <TextField control={control} name="jobTitle" label={t('people.fields.jobTitle')} />
        {posting.unitId && unitField}
        {offer && hireDateField}
        {isNewFile && (
          <DatePickerField
            control={control}
            name="birthDate"
            isPastOnly
            isClearable
            label={t('people.fields.birthDate')}
          />
        )}
      </MoreDetails>
      {!needsApproval && <Banner tone="warning" message={t('approvals.disabledNotice')} />}
    </FormScreen>
  );
}

export function HireFormScreen({ route }: ScreenProps<'HireForm'>): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(findHireTarget, route.params.applicationId);
  return query.data ? (
    <HireForm {...query.data} />
  ) : (
    <FallbackScreen title={t('approvals.requestTitles.hire')} leading="close" query={query} />
  );
}
