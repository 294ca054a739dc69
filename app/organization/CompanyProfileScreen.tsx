import type { ReactElement } from 'react';
import { RecordHistory } from '@/components/RecordHistory';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { findOrganization } from '@/models/organization';
import type { ScreenProps } from '@/types/navigation';
import { formatNaceCode, formatSgkNo } from '@/utils/registrationNumbers';
import { SafetyTeam } from './SafetyTeam';
import { formatTimeZone } from './timeZones';

const CONTACT_FIELDS = ['phone', 'email', 'address', 'district', 'province'] as const;

export function CompanyProfileScreen({ navigation }: ScreenProps<'CompanyProfile'>): ReactElement {
  const t = useTranslate();
  const canEdit = usePermission('organization:write');
  const query = useReplicaQuery(findOrganization);
  const organization = query.data;
  const title = t('organization.profile.title');
  if (!organization) return <FallbackScreen title={title} query={query} />;

  const { name, hazardClass, syncState } = organization;
  return (
    <Screen
      title={title}
      footer={
        canEdit && (
          <Button
            label={t('organization.profile.edit')}
            icon="create-outline"
            variant="secondary"
            onPress={() => navigation.navigate('CompanyProfileForm')}
          />
        )
      }
    >
      <ScreenContent>
        <SyncNotice state={syncState} />
        <RowGroup>
          <ListRow
            icon="business-outline"
            title={name ?? t('shell.newOrganization')}
            subtitle={hazardClass && t(`organization.hazardClasses.${hazardClass}`)}
            badges={syncState !== 'synced' && <SyncBadge state={syncState} />}
          />
        </RowGroup>
        <SafetyTeam onAssign={canEdit ? () => navigation.navigate('SafetyTeamForm') : undefined} />
        <SectionHeader title={t('organization.profile.registration')} />
        <RowGroup>
          <FactRow label={t('organization.fields.taxOffice')} value={organization.taxOffice} />
          <FactRow label={t('organization.fields.taxNo')} value={organization.taxNo} />
          <FactRow label={t('organization.fields.sgkNo')} value={formatSgkNo(organization.sgkNo)} />
          <FactRow label={t('organization.fields.naceCode')} value={formatNaceCode(organization.naceCode)} />
        </RowGroup>
        <SectionHeader title={t('organization.profile.contact')} />
        <RowGroup>
          {CONTACT_FIELDS.map((field) => (
            <FactRow key={field} label={t(`organization.fields.${field}`)} value={organization[field]} />
          ))}
          <FactRow label={t('organization.fields.timeZone')} value={formatTimeZone(organization.timeZone)} />
        </RowGroup>
        {canEdit && <RecordHistory type="organization" id={organization.id} />}
      </ScreenContent>
    </Screen>
  );
}
