import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { ApprovalRequest } from '@/models/approvals';

/** Says why an application or offer is locked. */
export function PendingRequestNotice({ request }: { request: ApprovalRequest | undefined }): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getMemberName = useMemberNames();
  if (!request) return null;
  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      title={t(`approvals.requestTitles.${request.kind}`)}
      message={t('approvals.waitingFor', { name: getMemberName(request.approverIds[request.step]) })}
      action={{ label: t('approvals.show'), onPress: () => navigation.navigate('ApprovalDetail', { id: request.id }) }}
    />
  );
}
