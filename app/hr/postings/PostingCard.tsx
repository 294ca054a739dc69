import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBadge } from '@/components/SyncBadge';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { usePalette } from '@/hooks/usePalette';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countApplicationsByStage, type StageCounts, STAGES } from '@/models/applications';
import type { Posting } from '@/models/postings';
import { formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { PostingStatusBadge } from '../badges';

const FUNNEL_STAGES = STAGES.filter((stage) => stage !== 'rejected');

function Funnel({ counts }: { counts: StageCounts }): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  return (
    <Row gap="xs" style={styles.funnel}>
      {FUNNEL_STAGES.map((stage) => (
        <View key={stage} style={styles.stage}>
          <View style={[styles.bar, { backgroundColor: counts[stage] > 0 ? palette.primary : palette.border }]} />
          <Typography variant="subheading" tone={counts[stage] > 0 ? undefined : 'neutral'}>
            {formatNumber(counts[stage])}
          </Typography>
          <Typography
            variant="caption"
            tone="neutral"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {t(`hr.applications.stages.${stage}`)}
          </Typography>
        </View>
      ))}
    </Row>
  );
}

export function PostingCard({ posting }: { posting: Posting }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const canManage = usePermission('recruitment:manage');
  const { id, status } = posting;
  const counts = useReplicaQuery(countApplicationsByStage, id).data;

  function openPosting(): void {
    if (canManage && status !== 'draft') navigation.navigate('Pipeline', { postingId: id });
    else navigation.navigate('PostingDetail', { id });
  }

  return (
    <Card onPress={openPosting}>
      <Row>
        <Fill>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {posting.title}
          </Typography>
          <Typography variant="caption" tone="neutral">
            {joinParts(getUnitName(posting.unitId), t('hr.postings.openingCount', { count: posting.openingCount }))}
          </Typography>
        </Fill>
        {posting.syncState === 'synced' ? (
          <PostingStatusBadge status={status} />
        ) : (
          <SyncBadge state={posting.syncState} />
        )}
      </Row>
      {counts && counts.all > 0 && <Funnel counts={counts} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  funnel: { marginTop: SPACING.xs },
  stage: { flex: 1, alignItems: 'center' },
  bar: { alignSelf: 'stretch', height: 4, marginBottom: 6, borderRadius: 2 },
  label: { fontSize: 11, lineHeight: 15 },
});
