import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordLinks } from '@/hooks/useContributions';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaFactory } from '@/hooks/useReplicaQuery';
import { usePermission, useSession } from '@/hooks/useSession';
import { useWrites } from '@/hooks/useWrites';
import { buildMarkRead } from '@/models/notifications';
import type { NotificationLink } from '@/services/push/types';

/** Returns a function that opens what a notification is about, and marks it as read. */
export function useOpenNotification(): (link: NotificationLink) => void {
  const navigation = useAppNavigation();
  const findRecordLink = useRecordLinks();
  const createReplica = useReplicaFactory();
  const { getNow } = useSession().workspace;
  const { queueWrite } = useWrites();
  const canReadNotes = usePermission('medicalNote:read');

  return useOperation(async ({ id, category, linkType, linkId }: NotificationLink) => {
    if (category === 'overwrittenEdit') navigation.navigate('ReplacedEdit', { id });
    else if (category === 'medicalAccess' && canReadNotes) navigation.navigate('MedicalAccess');
    else if (category === 'medicalReview' && canReadNotes) navigation.navigate('MedicalReviewList');
    else findRecordLink(linkType)?.open(navigation, linkId);
    // A locally scheduled reminder can be tapped before the server's copy is synced.
    const notification = await createReplica().findRecord('notification', id);
    if (notification?.readAt === null) await queueWrite(buildMarkRead(notification, getNow()));
  }).run;
}
