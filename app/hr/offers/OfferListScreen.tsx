import { type ReactElement, useState } from 'react';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countOffersByStatus, listOffers, type OfferDetails, type OfferFilter } from '@/models/offers';
import type { ScreenProps } from '@/types/navigation';
import { formatDay } from '@/utils/format';
import { formatLira } from '@/utils/money';
import { joinParts } from '@/utils/text';
import { OfferStatusBadge } from '../badges';

const VIEWS = ['all', 'draft', 'pendingApproval', 'sent', 'accepted', 'declined'] as const;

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
  const [filter, setFilter] = useState<ListFilter<OfferFilter['status']>>({ view: 'all', search: '' });
  const offers = usePagedReplicaQuery(listOffers, { status: filter.view, search: filter.search });
  const counts = useReplicaQuery(countOffersByStatus).data;
  const hasOffers = counts !== undefined && counts.all > 0;

  const controls = hasOffers && (
    <ListControls
      searchLabel={t('hr.offers.search')}
      views={VIEWS}
      getViewLabel={(view) => t(view === 'all' ? 'common.all' : `hr.offers.statuses.${view}`)}
      counts={counts}
      filter={filter}
      onChange={setFilter}
    />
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
