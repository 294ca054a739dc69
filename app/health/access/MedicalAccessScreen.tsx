import type { ReactElement } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Typography } from '@/components/ui/Typography';
import { useTranslate } from '@/hooks/useTranslate';
import { ColleagueCard } from './ColleagueCard';
import { useMedicalAccess } from './useMedicalAccess';

export function MedicalAccessScreen(): ReactElement {
  const t = useTranslate();
  const query = useMedicalAccess();
  const title = t('health.access.title');
  if (!query.data) return <FallbackScreen title={title} query={query} />;
  const { colleagues, hasOrphanedNotes, hasLockedOwnNotes } = query.data;

  return (
    <Screen title={title} subtitle={t('health.access.summary')}>
      <ScreenContent>
        <OfflineNotice behavior="onlineOnly" />
        {hasLockedOwnNotes && (
          <Banner
            tone="warning"
            icon="lock-closed-outline"
            title={t('health.access.lockedTitle')}
            message={t('health.access.lockedMessage')}
          />
        )}
        {hasOrphanedNotes && !hasLockedOwnNotes && (
          <Banner
            tone="warning"
            title={t('health.access.orphanedTitle')}
            message={t('health.access.orphanedMessage')}
          />
        )}
        {colleagues.map((colleague) => (
          <ColleagueCard key={colleague.id} colleague={colleague} />
        ))}
        {colleagues.length > 0 ? (
          <Typography variant="caption" tone="neutral">
            {t('health.access.explanation')}
          </Typography>
        ) : (
          <EmptyState
            icon="key-outline"
            title={t('health.access.emptyTitle')}
            message={t('health.access.emptyMessage')}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
