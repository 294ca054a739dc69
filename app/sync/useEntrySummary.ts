import { useRecordLinks } from '@/hooks/useContributions';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { getRecordTypeLabel } from '@/models/recordText';
import { listFileUrls } from '@/services/database/files';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { GlyphName } from '@/types/icons';
import { formatRecentTime } from '@/utils/format';
import { joinParts } from '@/utils/text';

interface EntrySummary {
  icon: GlyphName;
  title: string;
  subtitle: string;
}

export function useEntrySummary({ orgId, request, createdAt }: QueuedWrite): EntrySummary {
  const t = useTranslate();
  const { account, chosenOrgId } = useSession();
  const link = useRecordLinks()(request.recordType);
  const typeLabel = getRecordTypeLabel(request.recordType);
  const fileCount = listFileUrls(request.body).length;

  return {
    icon: link?.icon ?? 'document-outline',
    title: request.title || typeLabel,
    subtitle: joinParts(
      orgId !== chosenOrgId && account.memberships.find((membership) => membership.orgId === orgId)?.orgName,
      typeLabel,
      request.method === 'DELETE' && t('sync.deletion'),
      formatRecentTime(createdAt),
      fileCount > 0 && t('common.fileCount', { count: fileCount }),
    ),
  };
}
