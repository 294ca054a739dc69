import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { useRefreshControl } from '@/components/screen/useRefreshControl';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { usePagedReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { type ApplicationDetails, countDaysInStage, listStageApplications, type Stage } from '@/models/applications';
import { formatNumber } from '@/utils/format';
import { ApplicationCard } from './ApplicationCard';

interface Props {
  postingId: string;
  stage: Stage;
  count: number;
  width: number;
  listActions(application: ApplicationDetails): (SheetAction | false)[];
}

export function PipelineColumn({ postingId, stage, count, width, listActions }: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const refreshControl = useRefreshControl();
  const applications = usePagedReplicaQuery(listStageApplications, { postingId, stage });
  const emptyContent = applications.data ? (
    <Typography tone="neutral" style={styles.empty}>
      {t('hr.applications.emptyStage')}
    </Typography>
  ) : (
    <QueryFallback query={applications} cardCount={1} />
  );

  return (
    <View style={{ width }}>
      <View style={[styles.column, { backgroundColor: palette.border }]}>
        <Row style={styles.header}>
          <Typography role="heading" variant="bodyStrong">
            {t(`hr.applications.stages.${stage}`)}
          </Typography>
          <Typography variant="label" tone="neutral">
            {formatNumber(count)}
          </Typography>
        </Row>
        <FlatList
          data={applications.data}
          renderItem={({ item }) => (
            <ApplicationCard
              application={item}
              subtitle={t('hr.applications.daysInStage', { count: countDaysInStage(item) })}
              actions={listActions(item)}
            />
          )}
          onEndReached={applications.loadMore}
          refreshControl={refreshControl}
          ListEmptyComponent={emptyContent}
          contentContainerStyle={styles.cards}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1, overflow: 'hidden', borderRadius: SPACING.lg },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  cards: { gap: SPACING.sm, paddingHorizontal: 10, paddingBottom: 10 },
  empty: { paddingTop: SPACING.md, paddingBottom: SPACING.xl, textAlign: 'center' },
});
