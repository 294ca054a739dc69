import type { ReactElement } from 'react';
import { ApprovalStatusBadge } from '@/components/approvals/ApprovalStatusBadge';
import { Avatar } from '@/components/ui/Avatar';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import type { ApprovalRequest } from '@/models/approvals';
import { formatDate } from '@/utils/format';
import { formatLira } from '@/utils/money';
import { joinParts } from '@/utils/text';
import { HoldingsFact } from './Holdings';
import { ShortNoticeWarning } from './ShortNoticeWarning';

export function ApprovalFacts({ request }: { request: ApprovalRequest }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const { subjectName, personId, unitId, effectiveDate, offerTerms, termination, status } = request;
  // An ops approver reads the personnel file, but not the application.
  const application = useRecord('application', request.applicationId).data;

  function openSubject(): void {
    if (application) navigation.navigate('ApplicationDetail', { id: application.id });
    else if (personId) navigation.navigate('PersonFile', { id: personId });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={subjectName} />}
          title={subjectName}
          subtitle={joinParts(request.jobTitle, unitId && getUnitName(unitId))}
          trailing={<ApprovalStatusBadge status={status} />}
          onPress={application || personId ? openSubject : undefined}
        />
        {offerTerms && (
          <FactRow
            label={t(`hr.offers.salaryLabels.${offerTerms.salaryBasis}`)}
            value={formatLira(offerTerms.salary)}
          />
        )}
        <FactRow
          label={t(termination ? 'termination.fields.terminationDate' : 'hr.offers.fields.startAt')}
          value={formatDate(effectiveDate)}
        />
        {offerTerms?.terms && <FactRow label={t('hr.offers.fields.terms')} value={offerTerms.terms} />}
        {termination && (
          <FactRow label={t('termination.fields.reason')} value={t(`termination.reasons.${termination.reason}`)} />
        )}
        {termination && termination.noticeWeeks !== null && (
          <FactRow
            label={t('termination.noticePeriod')}
            value={t('termination.weekCount', { count: termination.noticeWeeks })}
          />
        )}
        {termination && status === 'pending' && <HoldingsFact personId={request.subjectId} />}
        {termination?.note && <FactRow label={t('termination.fields.note')} value={termination.note} />}
      </RowGroup>
      {termination && status === 'pending' && (
        <ShortNoticeWarning
          noticeDate={request.createdAt}
          noticeWeeks={termination.noticeWeeks}
          terminationDate={effectiveDate}
        />
      )}
    </>
  );
}
