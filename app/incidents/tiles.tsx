import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countIncidentsSince } from '@/models/incidents';
import { getStartInstant, getToday } from '@/utils/dates';
import { INCIDENT_APPEARANCE, INCIDENT_TYPES } from './appearance';

export function IncidentsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = useReplicaQuery(countIncidentsSince, getStartInstant(getToday(), 'month')).data;
  return (
    <MenuTile
      icon="warning-outline"
      title={t('incidents.title')}
      subtitle={count === undefined ? undefined : t('incidents.thisMonth', { count })}
      onPress={() => navigation.navigate('IncidentList')}
    />
  );
}

export function IncidentEntryTiles(): ReactElement[] {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return INCIDENT_TYPES.map((type) => (
    <MenuTile
      key={type}
      {...INCIDENT_APPEARANCE[type]}
      title={t(`incidents.types.${type}`)}
      subtitle={t(`incidents.typeHints.${type}`)}
      onPress={() => navigation.navigate('IncidentForm', { type })}
    />
  ));
}
