import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { FilterPills } from '@/components/ui/FilterPills';
import { Fill, Row } from '@/components/ui/Row';
import { SearchBar } from '@/components/ui/SearchBar';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countOffersByStatus, listOffers, type OfferDetails, type OfferStatus } from '@/models/offers';
import type { ScreenProps } from '@/types/navigation';
import { formatDay } from '@/utils/format';
import { formatLira } from '@/utils/money';
import { joinParts } from '@/utils/text';
import { OfferStatusBadge } from '../badges';

const STATUSES: OfferStatus[] = ['draft', 'pendingApproval', 'sent', 'accepted', 'declined'];

function OfferCard({ offer }: { offer: OfferDetails }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { candidate, posting } = offer.application;
  return (
    <Card onPress={() => navigation.navigate('OfferDetail', { id: offer.id })}>
      <Row gap="md">
        <Avatar name={candidate.fullName} />
        <Fill>
          <Typography variant="bodyStrong">{candidate.fullName}</Typography>
          <Typography variant="caption" tone="neutral">
            {posting.title}
          </Typography>
        </Fill>
        <OfferStatusBadge status={offer.status} />
      </Row>
      <Row isWrapping>
        <Typography variant="subheading">{formatLira(offer.salary)}</Typography>
        <Typography variant="caption" tone="neutral">
          {joinParts(
            t(`hr.offers.bases.${offer.salaryBasis}`),
            t('approvals.startsOn', { day: formatDay(offer.startAt) }),
          )}
        </Typography>
        <SyncBadge state={offer.syncState} />
      </Row>
    </Card>
  );
}

export function OfferListScreen({ navigation }: ScreenProps<'OfferList'>): ReactElement {
  const t = useTranslate();
  const [status, setStatus] = useState<OfferStatus | 'all'>('all');
  const [search, setSearch] = useState('');
  const offers = usePagedReplicaQuery(listOffers, { status, search });
  const counts = useReplicaQuery(countOffersByStatus).data;
  const hasOffers = counts !== undefined && counts.all > 0;

  const controls = hasOffers && (
    <>
      <SearchBar label={t('hr.offers.search')} value={search} onChange={setSearch} />
      <FilterPills
        value={status}
        onChange={setStatus}
        options={[
          { value: 'all', label: t('common.all'), count: counts.all },
          ...STATUSES.map((value) => ({ value, label: t(`hr.offers.statuses.${value}`), count: counts[value] })),
        ]}
      />
    </>
  );

  return (
    <Screen title={t('hr.offers.title')} subtitle={counts && t('hr.offers.sentCount', { count: counts.sent })}>
      <RecordList
        query={offers}
        renderItem={(offer) => <OfferCard offer={offer} />}
        controls={controls}
        isFiltered={hasOffers}
        empty={{
          icon: 'document-text-outline',
          title: t('hr.offers.emptyTitle'),
          message: t('hr.offers.emptyMessage'),
          action: { label: t('hr.postings.show'), onPress: () => navigation.navigate('PostingList') },
        }}
      />
    </Screen>
  );
}
