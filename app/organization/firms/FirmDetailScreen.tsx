import type { ReactElement } from 'react';
import { ContactRows } from '@/components/ContactRows';
import { RecordHistory } from '@/components/RecordHistory';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildFirmCommand, buildFirmDeletion, type Firm } from '@/models/firms';
import { listConsultants, type Member } from '@/models/members';
import type { ScreenProps } from '@/types/navigation';
import { MemberRow } from '../members/MemberRow';
import { FirmRow } from './FirmRow';

function useFirmActions({ id, name, isLinked }: Firm, consultants: Member[] | undefined): (SheetAction | false)[] {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { sendOnline } = useWrites();
  const unlinking = useOperation(() => sendOnline(buildFirmCommand(id, 'unlink')), t('common.saved'));
  const deletion = useOperation(async () => {
    await sendOnline(buildFirmDeletion(id));
    navigation.goBack();
  }, t('common.deleted'));
  const canDelete = consultants?.length === 0;
  const hasPhysician = consultants?.some(({ role, hasAccess }) => role === 'physician' && hasAccess);
  const noteWarning = hasPhysician ? `\n\n${t('health.access.departureWarning')}` : '';

  return [
    { label: t('firms.edit'), icon: 'create-outline', onPress: () => navigation.navigate('FirmForm', { id }) },
    isLinked && {
      label: t('firms.unlink'),
      icon: 'unlink-outline',
      tone: 'danger',
      confirmation: { title: t('firms.unlinkTitle', { name }), message: t('firms.unlinkMessage') + noteWarning },
      onPress: unlinking.run,
    },
    canDelete && {
      label: t('common.delete'),
      icon: 'trash-outline',
      tone: 'danger',
      confirmation: { title: t('common.deleteTitle'), message: t('common.deleteMessage', { name }) },
      onPress: deletion.run,
    },
  ];
}

function NextStepButton({ firm: { id, kind, isLinked } }: { firm: Firm }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { sendOnline } = useWrites();
  const linking = useOperation(() => sendOnline(buildFirmCommand(id, 'link')), t('common.saved'));
  if (!isLinked) return <Button label={t('firms.link')} icon="link" isBusy={linking.isRunning} onPress={linking.run} />;
  return (
    <Button
      label={t('firms.invite')}
      icon="person-add-outline"
      onPress={() => navigation.navigate('MemberForm', { role: kind, firmId: id })}
    />
  );
}

function FirmDetail({ firm }: { firm: Firm }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = usePermission('firm:write');
  const consultants = useReplicaQuery(listConsultants, firm.id).data;
  const hasNoConsultants = consultants?.length === 0;
  const actions = useFirmActions(firm, consultants);

  return (
    <Screen
      title={t('firms.detailTitle')}
      actions={canEdit ? actions : undefined}
      footer={canEdit && <NextStepButton firm={firm} />}
    >
      <ScreenContent>
        <RowGroup>
          <FirmRow firm={firm} />
          <FactRow label={t('firms.fields.taxNo')} value={firm.taxNo} />
        </RowGroup>
        {!firm.isLinked && <Banner tone="warning" message={t('firms.unlinkedNotice')} />}
        <ContactRows phone={firm.phone} email={firm.email} />
        <SectionHeader title={t('firms.consultants')} />
        {hasNoConsultants && (
          <Card>
            <Typography tone="neutral">{t('firms.noConsultants')}</Typography>
          </Card>
        )}
        <RowGroup>
          {consultants?.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              onPress={() => navigation.navigate('MemberDetail', { id: member.id })}
            />
          ))}
        </RowGroup>
        <RecordHistory type="firm" id={firm.id} />
      </ScreenContent>
    </Screen>
  );
}

export function FirmDetailScreen({ route }: ScreenProps<'FirmDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="firm" id={route.params.id} title={t('firms.detailTitle')}>
      {(firm) => <FirmDetail firm={firm} />}
    </RecordLoader>
  );
}
