import type { ReactElement } from 'react';
import { DueBadge } from '@/components/DueBadge';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { RiskAnalysisSummary } from '@/models/riskAnalyses';
import { countDaysUntil } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { getDisplayStatus, STATUS_TONES } from './appearance';
import { LevelDistribution } from './LevelDistribution';

const REVIEW_WARNING_DAYS = 60;

interface Props {
  analysis: RiskAnalysisSummary;
  onPress?(): void;
}

export function RiskAnalysisCard({ analysis, onPress }: Props): ReactElement {
  const t = useTranslate();
  const { title, method, revision, nextReviewAt } = analysis;
  const unitName = useUnitNames()(analysis.unitId);
  const status = getDisplayStatus(analysis);
  const isReviewNear = status === 'approved' && countDaysUntil(nextReviewAt) <= REVIEW_WARNING_DAYS;

  return (
    <Card onPress={onPress}>
      <Row>
        <Fill>
          <Typography variant="subheading" numberOfLines={2}>
            {title ?? unitName}
          </Typography>
          <Typography variant="caption" tone="neutral">
            {joinParts(title && unitName, t(`risks.methods.${method}`), t('risks.revision', { number: revision }))}
          </Typography>
        </Fill>
        <Badge tone={STATUS_TONES[status]} label={t(`risks.statuses.${status}`)} />
      </Row>
      <LevelDistribution levelCounts={analysis.levelCounts} />
      <Row gap="xs">
        <Icon name="calendar-outline" size={16} />
        <Fill>
          <Typography variant="caption" tone="neutral">
            {status === 'approved'
              ? t('risks.reviewOn', { date: formatDate(nextReviewAt) })
              : formatDate(analysis.date)}
          </Typography>
        </Fill>
        {isReviewNear && <DueBadge dueAt={nextReviewAt} warningDays={REVIEW_WARNING_DAYS} />}
        <SyncBadge state={analysis.syncState} />
      </Row>
    </Card>
  );
}
