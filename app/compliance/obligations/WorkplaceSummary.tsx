import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/constants/layout';
import { CHART_FILLS } from '@/constants/palette';
import { useTranslate } from '@/hooks/useTranslate';
import { countObligations, type Workplace } from '@/models/obligations';
import { joinParts } from '@/utils/text';
import { OBLIGATION_TONES } from './appearance';
import { describeWorkplace, getWorkplaceName } from './obligationText';

const SEGMENT_ORDER = ['met', 'pending', 'missing'] as const;

export function WorkplaceSummary({ workplace }: { workplace: Workplace }): ReactElement {
  const t = useTranslate();
  const counts = countObligations([workplace]);
  const segments = SEGMENT_ORDER.flatMap((status) =>
    workplace.obligations.filter((obligation) => obligation.status === status),
  );

  return (
    <View style={styles.summary}>
      <Row>
        <Fill>
          <Typography variant="bodyStrong">{getWorkplaceName(workplace)}</Typography>
          <Typography variant="caption" tone="neutral">
            {describeWorkplace(workplace)}
          </Typography>
        </Fill>
        {counts.missing > 0 ? (
          <Badge label={t('obligations.missingCount', { count: counts.missing })} tone="danger" />
        ) : (
          <Badge label={t('obligations.noneMissing')} tone="success" icon="checkmark-circle" />
        )}
      </Row>
      <Row aria-hidden gap="xs">
        {segments.map(({ kind, status }) => (
          <Fill key={kind} style={[styles.segment, { backgroundColor: CHART_FILLS[OBLIGATION_TONES[status]] }]} />
        ))}
      </Row>
      <Typography variant="caption" tone="neutral">
        {joinParts(t('obligations.metCount', counts), counts.pending > 0 && t('obligations.pendingCount', counts))}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  segment: { height: 6, borderRadius: RADIUS.pill },
});
