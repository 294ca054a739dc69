import type { ReactElement } from 'react';
import { PersonRow } from '@/components/PersonRow';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import {
  buildEmergencyTeamDeletion,
  buildFormerMemberRemoval,
  type EmergencyTeam,
  getTeamStaffing,
} from '@/models/emergencyTeams';
import type { ScreenProps } from '@/types/navigation';
import { FileSection } from '../shared/sections';
import { TeamCard } from './TeamCard';

function TeamMembers({ team, canEdit }: { team: EmergencyTeam; canEdit: boolean }): ReactElement {
  const t = useTranslate();
  const removal = useOperation(useWrites().queueWrite, t('common.saved'));
  const query = useReplicaQuery(getTeamStaffing, team);
  const staffing = query.data;
  if (!staffing) return <QueryFallback query={query} cardCount={1} />;

  const { members, formerMembers } = staffing;
  return (
    <>
      {formerMembers.length > 0 && (
        <Banner
          tone="warning"
          message={t('emergency.team.formerMembers', {
            names: formerMembers.map((person) => person.fullName).join(', '),
          })}
          action={
            canEdit && {
              label: t('common.remove'),
              onPress: () => removal.run(buildFormerMemberRemoval(team, staffing)),
            }
          }
        />
      )}
      {members.length > 0 && <SectionHeader title={t('emergency.team.fields.memberIds')} />}
      <RowGroup>
        {members.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            trailing={
              person.id === team.leaderId && (
                <Badge tone="info" icon="star" label={t('emergency.team.fields.leaderId')} />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

function TeamDetail({ team }: { team: EmergencyTeam }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('emergency:write', team);
  return (
    <DetailLayout
      title={t('emergency.team.detailTitle')}
      type="emergencyTeam"
      record={team}
      canEdit={canEdit}
      onEdit={() => navigation.navigate('EmergencyTeamForm', { id: team.id })}
      deletion={buildEmergencyTeamDeletion(team)}
    >
      <TeamCard team={team} />
      <FileSection title={t('emergency.team.fields.planUrl')} url={team.planUrl} />
      <TeamMembers team={team} canEdit={canEdit} />
    </DetailLayout>
  );
}

export function TeamDetailScreen({ route }: ScreenProps<'EmergencyTeamDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="emergencyTeam" id={route.params.id} title={t('emergency.team.detailTitle')}>
      {(team) => <TeamDetail team={team} />}
    </RecordLoader>
  );
}
