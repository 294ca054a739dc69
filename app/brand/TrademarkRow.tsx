import type { ReactElement } from 'react';
import { DueBadge } from '@/components/DueBadge';
import { SyncBadge } from '@/components/SyncBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { useTranslate } from '@/hooks/useTranslate';
import { RENEWAL_WARNING_DAYS, type Trademark } from '@/models/trademarks';
import { joinParts } from '@/utils/text';

export function TrademarkRow({ trademark, onPress }: { trademark: Trademark; onPress?(): void }): ReactElement {
  const t = useTranslate();
  const { name, registrationNo, classes, renewalAt, syncState } = trademark;
  return (
    <ListRow
      icon="pricetag-outline"
      title={name}
      subtitle={joinParts(registrationNo, classes && t('brand.trademarks.classList', { classes }))}
      badges={
        <>
          <Typography variant="caption" tone="neutral">
            {t('brand.trademarks.renewal')}
          </Typography>
          <DueBadge dueAt={renewalAt} warningDays={RENEWAL_WARNING_DAYS} />
          <SyncBadge state={syncState} />
        </>
      }
      onPress={onPress}
    />
  );
}
