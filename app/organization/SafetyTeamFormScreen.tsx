import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SelectField } from '@/components/form/SelectField';
import { Typography } from '@/components/ui/Typography';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listDutyCandidates, SAFETY_TEAM_DUTIES, type SafetyTeamDuty } from '@/models/organization';
import type { Schemas } from '@/types/api';
import { AddOptionButton } from './AddOptionButton';
import { OrganizationForm } from './OrganizationForm';

interface Props {
  form: RecordForm<Schemas['OrganizationFields']>;
  teamDuty: SafetyTeamDuty;
}

function DutyField({ form, teamDuty }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const members = useReplicaQuery(listDutyCandidates, teamDuty).data;
  const { duty, field, role } = teamDuty;

  return (
    <View>
      <SelectField
        control={form.control}
        name={field}
        icon="person-outline"
        label={t(`organization.fields.${field}`)}
        options={(members ?? []).map((member) => ({
          value: member.id,
          label: member.name,
          description: t(member.hasAccess ? `common.roles.${member.role}` : 'members.groups.noAccess'),
        }))}
        isClearable
      />
      <AddOptionButton
        icon="person-add-outline"
        label={t(`organization.team.invite.${duty}`)}
        records={members}
        onPress={() => navigation.navigate('MemberForm', { role })}
        onAdded={(id) => form.setValue(field, id, { shouldDirty: true })}
      />
    </View>
  );
}

export function SafetyTeamFormScreen(): ReactElement {
  const t = useTranslate();
  return (
    <OrganizationForm title={t('organization.setup.teamTitle')}>
      {(form) => (
        <>
          <Typography tone="neutral">{t('organization.team.introduction')}</Typography>
          {SAFETY_TEAM_DUTIES.map((teamDuty) => (
            <DutyField key={teamDuty.duty} form={form} teamDuty={teamDuty} />
          ))}
        </>
      )}
    </OrganizationForm>
  );
}
