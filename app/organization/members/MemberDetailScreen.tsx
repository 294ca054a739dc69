import type { ReactElement } from 'react';
import { ContactRows } from '@/components/ContactRows';
import { RecordHistory } from '@/components/RecordHistory';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildMemberCommand, listOpenWork, type Member } from '@/models/members';
import type { ScreenProps } from '@/types/navigation';
import { MemberRow } from './MemberRow';
import { OpenWorkSection } from './OpenWorkSection';
import { useRemovalActions } from './useRemovalActions';

function AccessSection({ member }: { member: Member }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const firm = useRecord('firm', member.firmId).data;
  const person = useRecord('person', member.personId).data;
  const { role, unitScope } = member;
  return (
    <>
      <SectionHeader title={t('members.access')} />
      <RowGroup>
        <ListRow
          icon="key-outline"
          title={t(`common.roles.${role}`)}
          subtitle={t(`members.roleDescriptions.${role}`)}
        />
        <ListRow
          icon="git-network-outline"
          title={t('members.fields.unitScope')}
          subtitle={unitScope.map(getUnitName).join(', ') || t('common.wholeOrganization')}
        />
        {firm && (
          <ListRow
            icon="link-outline"
            title={firm.name}
            subtitle={t('members.fields.firmId')}
            onPress={() => navigation.navigate('FirmDetail', { id: firm.id })}
          />
        )}
        {person && (
          <ListRow
            icon="id-card-outline"
            title={person.fullName}
            subtitle={t('members.fields.personId')}
            onPress={() => navigation.navigate('PersonFile', { id: person.id })}
          />
        )}
      </RowGroup>
    </>
  );
}

function MemberDetail({ member }: { member: Member }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('member:write', member);
  const { sendOnline } = useWrites();
  const { id, status, hasAccess } = member;
  const openWork = useReplicaQuery(listOpenWork, id).data ?? [];
  const removalActions = useRemovalActions(member, openWork.length);
  const resending = useOperation(() => sendOnline(buildMemberCommand(id, 'resend-invitation')), t('members.resent'));
  const reactivation = useOperation(() => sendOnline(buildMemberCommand(id, 'reactivate')), t('common.saved'));

  const editAction: SheetAction = {
    label: t('members.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('MemberForm', { id }),
  };
  const actions = status === 'disabled' ? [editAction] : removalActions;
  const footer =
    status === 'disabled' ? (
      <Button label={t('members.reactivate')} isBusy={reactivation.isRunning} onPress={reactivation.run} />
    ) : (
      <Button {...editAction} variant="secondary" />
    );

  return (
    <Screen title={t('members.detailTitle')} actions={canEdit ? actions : undefined} footer={canEdit && footer}>
      <ScreenContent>
        <RowGroup>
          <MemberRow member={member} />
        </RowGroup>
        {canEdit && hasAccess && status === 'invited' && (
          <Banner
            tone="info"
            message={t('members.notJoined')}
            action={!resending.isRunning && { label: t('members.resend'), onPress: resending.run }}
          />
        )}
        <ContactRows phone={member.phone} email={member.email} />
        <AccessSection member={member} />
        <OpenWorkSection items={openWork} hasAccess={hasAccess} />
        {canEdit && <RecordHistory type="member" id={id} />}
      </ScreenContent>
    </Screen>
  );
}

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="member" id={route.params.id} title={t('members.detailTitle')}>
      {(member) => <MemberDetail member={member} />}
    </RecordLoader>
  );
}
