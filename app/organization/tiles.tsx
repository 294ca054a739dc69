import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listFirms } from '@/models/firms';
import { countMembersByGroup } from '@/models/members';
import { countUnits } from '@/models/units';

export function CompanyProfileTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <MenuTile
      icon="briefcase-outline"
      title={t('organization.profile.title')}
      subtitle={t('organization.profile.summary')}
      onPress={() => navigation.navigate('CompanyProfile')}
    />
  );
}

export function UnitsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = useReplicaQuery(countUnits).data;
  return (
    <MenuTile
      icon="git-network-outline"
      title={t('organization.unit.treeTitle')}
      subtitle={count === undefined ? undefined : t('organization.unit.count', { count })}
      onPress={() => navigation.navigate('UnitTree')}
    />
  );
}

export function MembersTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countMembersByGroup).data;
  return (
    <MenuTile
      icon="key-outline"
      title={t('members.title')}
      subtitle={counts && t('members.count', { count: counts.all })}
      badge={
        counts && counts.invited > 0 && { tone: 'warning', label: t('members.invitedCount', { count: counts.invited }) }
      }
      onPress={() => navigation.navigate('MemberList', {})}
    />
  );
}

export function FirmsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const linkedFirms = useReplicaQuery(listFirms).data?.filter((firm) => firm.isLinked);
  return (
    <MenuTile
      icon="link-outline"
      title={t('firms.title')}
      subtitle={linkedFirms && t('firms.linkedCount', { count: linkedFirms.length })}
      onPress={() => navigation.navigate('FirmList')}
    />
  );
}

export function ModuleSettingsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { modules } = useMembership();
  return (
    <MenuTile
      icon="toggle-outline"
      title={t('modules.title')}
      subtitle={t('modules.enabledCount', { count: modules.length })}
      onPress={() => navigation.navigate('ModuleSettings')}
    />
  );
}
