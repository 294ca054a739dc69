import type { ReactElement } from 'react';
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
import { Typography } from '@/components/ui/Typography';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useNeedsApproval } from '@/hooks/useNeedsApproval';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildHireRequest, findCurrentOffer, findHireTarget, type HireTarget } from '@/models/applications';
import { findPersonByNationalId, isCandidateFile } from '@/models/people';
import type { Replica } from '@/services/database/replica';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { hasChecksumError } from '@/utils/checksums';
import { addToDate, getToday } from '@/utils/dates';
import { formatDate } from '@/utils/format';

interface Props extends HireTarget {
  /** The national ID of the application's earlier request, or empty. */
  previousNationalId: string;
}

async function findFormProps(replica: Replica, applicationId: string): Promise<Props | null> {
  const target = await findHireTarget(replica, applicationId);
  const identity = await replica.findRecord('personIdentity', target?.application.personId);
  return target && { ...target, previousNationalId: identity?.nationalId ?? '' };
}

function HireForm({ application, hasCandidateFile, previousNationalId }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const { sendOnline } = useWrites();
  const needsApproval = useNeedsApproval();
  const { candidate, posting } = application;
  const offer = findCurrentOffer(application);
  const form = useSchemaForm<Schemas['HireInput']>({
    schemaName: 'HireInput',
    defaultValues: {
      nationalId: previousNationalId,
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
  // An existing file keeps its birth date, and a phone or e-mail that is newer than the candidate's.
  const isNewFile = !hasCandidateFile && !holder;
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
      <TextField
        control={control}
        name="nationalId"
        kind="digits"
        label={t('people.fields.nationalId')}
        warning={isHolderEmployed ? t('people.nationalIdHolder', { name: holder.fullName }) : checksumWarning}
        autoFocus={!previousNationalId}
      />
      {holder && isCandidateFile(holder) && holder.id !== application.personId && (
        <Banner tone="info" message={t('people.candidateFileHolder', { name: holder.fullName })} />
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
        {candidate.phone && <FactRow label={t('people.fields.phone')} value={candidate.phone} />}
        {candidate.email && <FactRow label={t('people.fields.email')} value={candidate.email} />}
        {candidate.cvUrl && (
          <FactRow label={t('hr.candidates.fields.cvUrl')} value={t('common.fileCount', { count: 1 })} />
        )}
      </RowGroup>
      {!isNewFile && Boolean(candidate.phone ?? candidate.email) && (
        <Typography variant="caption" tone="neutral">
          {t('hr.hire.newerDetailsStay')}
        </Typography>
      )}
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
  const query = useReplicaQuery(findFormProps, route.params.applicationId);
  return query.data ? (
    <HireForm {...query.data} />
  ) : (
    <FallbackScreen title={t('approvals.requestTitles.hire')} leading="close" query={query} />
  );
}
