import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/palette';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/models/people';
import { countItemsOfPerson } from '@/models/personItems';
import { getToday } from '@/utils/dates';
import { formatDate } from '@/utils/format';

const STATUS_TONES: Record<Person['status'], Tone> = {
  candidate: 'info',
  active: 'success',
  terminationPending: 'warning',
  terminated: 'neutral',
};

export function PersonStatusBadge({ person: { status, terminationDate } }: { person: Person }): ReactElement {
  const t = useTranslate();
  const label =
    status === 'terminationPending' && terminationDate
      ? t('people.leavesOn', { date: formatDate(terminationDate) })
      : t(`people.statuses.${status}`);
  return <Badge tone={STATUS_TONES[status]} label={label} />;
}

/** How many of the person's qualifications, equipment items and documents have expired or soon will. */
export function PersonExpiryBadges({ person }: { person: Person }): ReactElement | null {
  const t = useTranslate();
  const counts = useReplicaQuery(countItemsOfPerson, person.id, getToday()).data;
  if (!counts || person.status === 'terminated') return null;
  const { expired, expiring } = counts;
  return (
    <>
      {expired > 0 && (
        <Badge
          tone="danger"
          icon="alert-circle-outline"
          label={t('documents.expiry.expiredCount', { count: expired })}
        />
      )}
      {expiring > 0 && (
        <Badge tone="warning" icon="time-outline" label={t('documents.expiry.expiringCount', { count: expiring })} />
      )}
    </>
  );
}
