import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Fill, Row } from '@/components/ui/Row';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Typography } from '@/components/ui/Typography';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import { countAnswers } from '@/models/auditAnswers';
import { type Audit, getAuditTitle } from '@/models/audits';
import { formatDay } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { getScoreTone, RESULT_APPEARANCE } from './appearance';

/** What was audited, and how it went. It heads both the audit's card and its detail screen. */
export function AuditSummary({ audit, ringSize }: { audit: Audit; ringSize: number }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const { result, score } = audit;
  const failCount = countAnswers(audit.sections).fail;

  return (
    <Row gap="md">
      <Fill style={styles.text}>
        <Typography variant="caption" tone="neutral">
          {joinParts(getUnitName(audit.unitId), formatDay(audit.date))}
        </Typography>
        <Typography variant="subheading">{getAuditTitle(audit)}</Typography>
        <Row isWrapping>
          <Badge
            {...RESULT_APPEARANCE[result]}
            label={failCount > 0 ? t('audits.answerCounts.fail', { count: failCount }) : t(`audits.results.${result}`)}
          />
          <SyncBadge state={audit.syncState} />
        </Row>
      </Fill>
      {score !== null && (
        <ScoreRing score={score} label={t('audits.fields.score')} tone={getScoreTone(score)} size={ringSize} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { gap: 6 } });
