import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import type { Tone } from '@/constants/palette';
import { useRecordLinks } from '@/hooks/useContributions';
import { useTranslate } from '@/hooks/useTranslate';
import type { Notification } from '@/models/notifications';
import type { GlyphName } from '@/types/icons';
import { formatDayAndTime } from '@/utils/format';
import { useOpenNotification } from './useOpenNotification';

/** Any other category takes the icon of its record. */
const APPEARANCES: Partial<Record<Notification['category'], { icon: GlyphName; tone: Tone }>> = {
  reminder: { icon: 'alarm-outline', tone: 'warning' },
  overwrittenEdit: { icon: 'swap-horizontal-outline', tone: 'danger' },
};

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const t = useTranslate();
  const openNotification = useOpenNotification();
  const recordIcon = useRecordLinks()(notification.linkType)?.icon ?? 'notifications-outline';
  const { icon, tone } = APPEARANCES[notification.category] ?? { icon: recordIcon, tone: 'info' };
  const isUnread = notification.readAt === null;

  return (
    <ListRow
      icon={icon}
      iconTone={isUnread ? tone : 'neutral'}
      title={notification.title}
      subtitle={notification.body}
      badges={
        <>
          {isUnread && <Badge tone="info" label={t('inbox.unreadBadge')} />}
          <Typography variant="caption" tone="neutral">
            {formatDayAndTime(notification.createdAt)}
          </Typography>
        </>
      }
      onPress={() => openNotification(notification)}
    />
  );
}
