import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Badge } from '@/components/ui/Badge';
import { Fill, Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useContributions } from '@/hooks/useContributions';
import { usePalette } from '@/hooks/usePalette';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { COMPLIANCE_COUNT_NAMES, COMPLIANCE_TONES, findDashboard } from '@/models/dashboard';
import type { Schemas } from '@/types/api';

const LEVEL_ICONS = { green: 'checkmark-circle', amber: 'warning', red: 'alert-circle' } as const;

function ComplianceCounts({ dashboard }: { dashboard: Schemas['Dashboard'] }): ReactElement {
  const t = useTranslate();
  const { border } = usePalette();
  const navigation = useAppNavigation();
  const links = useContributions((feature) => feature.complianceLinks);

  return (
    <View style={styles.counts}>
      {COMPLIANCE_COUNT_NAMES.map((name, index) => {
        const { count, ids } = dashboard[name];
        const link = links.find((candidate) => candidate.name === name);
        const label = t(`dashboard.counts.${name}`);
        return (
          <Touchable
            key={name}
            aria-label={`${label}: ${count}`}
            // A role that may not read the records gets no ids.
            disabled={!link || ids.length === 0}
            onPress={() => link?.open(navigation)}
            style={[styles.count, index > 0 && { borderLeftWidth: 1, borderLeftColor: border }]}
          >
            <Typography variant="heading" tone={count > 0 ? 'danger' : 'neutral'}>
              {count}
            </Typography>
            <Typography variant="caption" tone="neutral" style={styles.countLabel}>
              {label.replace(/ (?=\S+$)/, '\n')}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ComplianceCard(): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(findDashboard);
  const dashboard = query.data;
  // The score is fetched just after the first download.
  if (!dashboard) return <QueryFallback query={{ ...query, data: undefined }} cardCount={1} />;

  const { score, complianceLevel } = dashboard;
  const tone = COMPLIANCE_TONES[complianceLevel];
  const itemCount = COMPLIANCE_COUNT_NAMES.reduce((sum, name) => sum + dashboard[name].count, 0);
  return (
    <RowGroup>
      <Row gap="lg" style={styles.summary}>
        <ScoreRing score={score} tone={tone} label={t('dashboard.score')} />
        <Fill style={styles.text}>
          <Typography variant="subheading">{t('dashboard.score')}</Typography>
          <Row>
            <Badge label={t(`dashboard.levels.${complianceLevel}`)} tone={tone} icon={LEVEL_ICONS[complianceLevel]} />
          </Row>
          <Typography variant="caption" tone="neutral">
            {itemCount === 0 ? t('dashboard.nothingOverdue') : t('dashboard.itemsToClear', { count: itemCount })}
          </Typography>
        </Fill>
      </Row>
      {itemCount > 0 && <ComplianceCounts dashboard={dashboard} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.lg },
  text: { gap: 6 },
  counts: { flexDirection: 'row', flexWrap: 'wrap' },
  count: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: 10 },
  countLabel: { fontSize: 12, lineHeight: 17, textAlign: 'center' },
});
