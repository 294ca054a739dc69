import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countQueueEntries } from '@/models/syncQueue';

/** The header's cloud, which opens the Sync screen. */
export function ConnectionStatus(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { isOnline } = useConnectivity();
  const { pending = 0, rejected = 0 } = useReplicaQuery(countQueueEntries).data ?? {};
  const openSync = (): void => navigation.navigate('Sync');

  function renderBadge(status: string, badge: BadgeProps): ReactElement {
    return (
      <Touchable aria-label={t('sync.statusLabel', { status })} onPress={openSync} style={styles.target}>
        <Badge {...badge} />
      </Touchable>
    );
  }

  if (!isOnline)
    return renderBadge(t('common.offline'), {
      label: t('common.offline'),
      tone: 'warning',
      icon: 'cloud-offline-outline',
    });
  if (rejected > 0)
    return renderBadge(t('sync.needsAttention'), { label: String(rejected), tone: 'danger', icon: 'alert-circle' });
  if (pending > 0)
    return renderBadge(t('sync.pending'), { label: String(pending), tone: 'warning', icon: 'cloud-upload-outline' });
  return (
    <IconButton
      icon="cloud-done-outline"
      tone="success"
      label={t('sync.statusLabel', { status: t('sync.upToDate') })}
      onPress={openSync}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: CONTROL_HEIGHT.touchTarget,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
  },
});
