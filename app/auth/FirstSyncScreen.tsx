import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { usePalette } from '@/hooks/usePalette';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useMembership, useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countDownloadedRecords } from '@/models/syncQueue';
import { formatNumber } from '@/utils/format';

export function FirstSyncScreen(): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const { orgName } = useMembership();
  const { sync } = useSession().workspace;
  const error = useStore(sync.status, (status) => status.pullError);
  const recordCount = useReplicaQuery(countDownloadedRecords).data ?? 0;

  return (
    <Screen title={orgName ?? t('shell.newOrganization')} leading="menu">
      {error ? (
        <QueryFallback query={{ data: undefined, error, retry: () => sync.syncAll() }} />
      ) : (
        <Fill style={styles.centered}>
          <View>
            <EmptyState
              icon="cloud-download-outline"
              title={t('auth.firstSync.title')}
              message={t('auth.firstSync.message')}
            />
          </View>
          <Row style={styles.centered}>
            <ActivityIndicator aria-label={t('common.loading')} color={palette.primary} />
            <Typography variant="label" tone="info">
              {t('auth.firstSync.progress', { recordCount: formatNumber(recordCount) })}
            </Typography>
          </Row>
        </Fill>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
