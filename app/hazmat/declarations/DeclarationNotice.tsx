import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConnectivity } from '@/hooks/useConnectivity';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { findFieldLabel } from '@/models/recordText';
import type { Declaration } from '@/models/transportDeclarations';
import { formatRecentTime } from '@/utils/format';

interface Props {
  declaration: Declaration;
}

/** The distinct labels of dotted field paths. */
function formatFieldList(paths: string[]): string {
  const labels = paths.map((path) => findFieldLabel('transportDeclaration', path.slice(path.lastIndexOf('.') + 1)));
  return [...new Set(labels)].join(', ');
}

function RejectionBanner({ declaration }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canSetUp = usePermission('transportCredentials:write');
  const { error, failureReason, missingFields } = declaration;
  if (!failureReason) return <Banner tone="danger" title={t('declarations.refusedTitle')} message={error ?? ''} />;

  const isCredentialsFailure = failureReason === 'credentialsMissing' || failureReason === 'credentialsRefused';
  return (
    <Banner
      tone="danger"
      title={t('declarations.notSentTitle')}
      message={t(`declarations.failures.${failureReason}`, { fields: formatFieldList(missingFields) })}
      action={
        canSetUp &&
        isCredentialsFailure && { label: t('declarations.setUp'), onPress: () => navigation.navigate('TransportSetup') }
      }
    />
  );
}

/** Explains a queued, rejected or cancelled status. */
export function DeclarationNotice({ declaration }: Props): ReactElement | null {
  const t = useTranslate();
  const { isOnline } = useConnectivity();
  const { status, syncState, lastAttemptAt, remoteTripId, isCancelled } = declaration;

  if (isCancelled) return <Banner tone="neutral" message={t('declarations.cancelledMessage')} />;
  if (status === 'sent') return null;
  if (status !== 'queued') {
    return (
      <>
        {status === 'rejected' && <RejectionBanner declaration={declaration} />}
        {remoteTripId && <Banner tone="warning" message={t('declarations.partialTrip', { remoteTripId })} />}
      </>
    );
  }
  if (syncState === 'pending' && !isOnline) {
    return <Banner tone="warning" icon="cloud-offline-outline" message={t('declarations.queuedOffline')} />;
  }
  if (lastAttemptAt) {
    return (
      <Banner
        tone="warning"
        icon="time-outline"
        message={t('declarations.retrying', { time: formatRecentTime(lastAttemptAt) })}
      />
    );
  }
  return <Banner tone="info" icon="paper-plane-outline" message={t('declarations.queuedMessage')} />;
}
