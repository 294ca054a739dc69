import type { ReactElement } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ActionMenu } from '@/components/ui/ActionMenu';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOperation } from '@/hooks/useOperation';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { revokeSession, SESSIONS_PATH } from '@/models/account';
import type { Schemas } from '@/types/api';
import { formatDate, formatDay } from '@/utils/format';

interface Props {
  session: Schemas['DeviceSession'];
  onRevoke(): void;
}

function DeviceRow({ session, onRevoke }: Props): ReactElement {
  const t = useTranslate();
  const name = session.deviceName ?? t('settings.devices.unnamed');
  const signInText = t('settings.devices.signedInOn', { date: formatDate(session.createdAt) });
  if (session.isCurrent) {
    const badge = <Badge label={t('settings.devices.current')} tone="success" />;
    return <ListRow icon="phone-portrait-outline" title={name} subtitle={signInText} trailing={badge} />;
  }

  const revokeAction: SheetAction = {
    label: t('settings.devices.revoke'),
    icon: 'log-out-outline',
    tone: 'danger',
    confirmation: { title: t('settings.devices.revokeTitle', { name }), message: t('settings.devices.revokeMessage') },
    onPress: onRevoke,
  };
  return (
    <ListRow
      icon="phone-portrait-outline"
      iconTone="neutral"
      title={name}
      subtitle={`${signInText}\n${t('settings.devices.lastUsed', { day: formatDay(session.lastUsedAt) })}`}
      control={<ActionMenu title={name} actions={[revokeAction]} />}
    />
  );
}

export function DeviceListScreen(): ReactElement {
  const t = useTranslate();
  const { workspace } = useSession();
  const query = useServerQuery<Schemas['DeviceSession'][]>(SESSIONS_PATH);
  const revocation = useOperation(async (sessionId: string) => {
    await revokeSession(workspace, sessionId);
    query.retry();
  }, t('settings.devices.revoked'));
  const title = t('settings.devices.title');
  if (!query.data) return <FallbackScreen title={title} query={query} />;

  return (
    <Screen title={title}>
      <ScreenContent>
        <OfflineNotice behavior="onlineOnly" />
        <RowGroup>
          {query.data.map((session) => (
            <DeviceRow key={session.id} session={session} onRevoke={() => revocation.run(session.id)} />
          ))}
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
