import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MemberField } from '@/components/form/MemberField';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';
import { useTranslate } from '@/hooks/useTranslate';
import { SAFETY_TEAM_DUTIES } from '@/models/organization';
import type { ScreenProps } from '@/types/navigation';
import { OrganizationForm } from './OrganizationForm';

export function SafetyTeamFormScreen({ navigation }: ScreenProps<'SafetyTeamForm'>): ReactElement {
  const t = useTranslate();
  return (
    <OrganizationForm title={t('organization.setup.teamTitle')}>
      {(control) => (
        <>
          <Typography tone="neutral">{t('organization.team.introduction')}</Typography>
          {SAFETY_TEAM_DUTIES.map(({ duty, field, role }) => (
            <View key={duty}>
              <MemberField
                control={control}
                name={field}
                label={t(`organization.fields.${field}`)}
                roles={[role, 'admin']}
                isClearable
              />
              <Row>
                <TextButton
                  icon="person-add-outline"
                  label={t(`organization.team.invite.${duty}`)}
                  onPress={() => navigation.navigate('MemberForm', { role })}
                />
              </Row>
            </View>
          ))}
        </>
      )}
    </OrganizationForm>
  );
}
