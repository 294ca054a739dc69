import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { ApprovalRequest } from '@/models/approvals';
import { formatDay } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { APPROVAL_KIND_APPEARANCE } from './appearance';
import { ApprovalStatusBadge } from './ApprovalStatusBadge';

function ApprovalRow({ request }: { request: ApprovalRequest }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getMemberName = useMemberNames();
  const { icon, tone } = APPROVAL_KIND_APPEARANCE[request.kind];
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={t(`approvals.requestTitles.${request.kind}`)}
      subtitle={joinParts(getMemberName(request.requesterId), formatDay(request.createdAt), request.reason)}
      trailing={<ApprovalStatusBadge status={request.status} />}
      onPress={() => navigation.navigate('ApprovalDetail', { id: request.id })}
    />
  );
}

/** The requests on their subject's own screen. */
export function ApprovalSection({ requests }: { requests: ApprovalRequest[] }): ReactElement | null {
  const t = useTranslate();
  if (requests.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('approvals.title')} />
      <RowGroup>
        {requests.map((request) => (
          <ApprovalRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </>
  );
}
