import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { formatContractKind } from '@/models/contracts';
import { COMPLIANCE_COUNT_NAMES, COMPLIANCE_TONES } from '@/models/dashboard';
import type { Schemas } from '@/types/api';
import { joinParts } from '@/utils/text';

interface Props {
  entry: Schemas['PortfolioEntry'];
  onPress(): void;
}

function OwedMinutes({ services }: { services: Schemas['OwedMinutes'][] }): ReactElement {
  const t = useTranslate();
  return (
    <View style={[styles.minutes, { borderTopColor: usePalette().border }]}>
      <Row gap="xs">
        <Icon name="time-outline" size={16} />
        <Typography variant="label" tone="neutral">
          {t('portfolio.owedMinutes')}
        </Typography>
      </Row>
      {services.map(({ kind, minutes }) => (
        <Row key={kind}>
          <Fill>
            <Typography variant="caption">{formatContractKind(kind)}</Typography>
          </Fill>
          <Typography variant="label">{t('visits.minuteCount', { minutes })}</Typography>
        </Row>
      ))}
    </View>
  );
}

export function PortfolioCard({ entry, onPress }: Props): ReactElement {
  const t = useTranslate();
  const { orgName, score, complianceLevel, counts, employeeCount, obligationCount, missingCount, owedMinutes } = entry;
  const overdueNames = COMPLIANCE_COUNT_NAMES.filter((name) => counts[name] > 0);

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <ScoreRing score={score} tone={COMPLIANCE_TONES[complianceLevel]} label={t('dashboard.score')} size={56} />
        <Fill>
          <Typography variant="subheading">{orgName ?? t('shell.newOrganization')}</Typography>
          <Typography variant="caption" tone="neutral">
            {joinParts(
              t(`dashboard.levels.${complianceLevel}`),
              t('obligations.employeeCount', { count: employeeCount }),
            )}
          </Typography>
        </Fill>
        <Icon name="chevron-forward" size={18} />
      </Row>
      <Row isWrapping gap="xs">
        {missingCount > 0 && (
          <Badge label={t('portfolio.missingCount', { count: missingCount })} tone="danger" icon="alert-circle" />
        )}
        {missingCount === 0 && obligationCount > 0 && <Badge label={t('portfolio.noneMissing')} tone="success" />}
        {overdueNames.map((name) => (
          <Badge key={name} label={t(`portfolio.${name}`, { count: counts[name] })} tone="warning" />
        ))}
        {overdueNames.length === 0 && <Badge label={t('dashboard.nothingOverdue')} tone="success" />}
      </Row>
      {owedMinutes.length > 0 && <OwedMinutes services={owedMinutes} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  minutes: { gap: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1 },
});
