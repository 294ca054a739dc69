import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countInterviewsSince } from '@/models/applications';
import { countCandidatesByGroup } from '@/models/candidates';
import { countOffersByStatus } from '@/models/offers';
import { countPostingsByStatus } from '@/models/postings';
import { getStartInstant, getToday } from '@/utils/dates';

export function PostingsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countPostingsByStatus).data;
  return (
    <MenuTile
      icon="megaphone-outline"
      title={t('hr.postings.title')}
      subtitle={counts && t('hr.postings.openCount', { count: counts.open })}
      onPress={() => navigation.navigate('PostingList')}
    />
  );
}

export function CandidatesTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countCandidatesByGroup).data;
  return (
    <MenuTile
      icon="people-outline"
      title={t('hr.candidates.title')}
      subtitle={counts && t('hr.candidates.count', { count: counts.all })}
      onPress={() => navigation.navigate('CandidateList')}
    />
  );
}

export function InterviewsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = useReplicaQuery(countInterviewsSince, getStartInstant(getToday(), 'day')).data;
  return (
    <MenuTile
      icon="chatbubbles-outline"
      title={t('hr.interviews.title')}
      subtitle={count === undefined ? undefined : t('hr.interviews.count', { count })}
      onPress={() => navigation.navigate('InterviewList')}
    />
  );
}

export function OffersTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countOffersByStatus).data;
  return (
    <MenuTile
      icon="document-text-outline"
      title={t('hr.offers.title')}
      subtitle={counts && t('hr.offers.sentCount', { count: counts.sent })}
      onPress={() => navigation.navigate('OfferList')}
    />
  );
}
