import type { ReactElement } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { CHART_FILLS } from '@/constants/palette';
import { useTranslate } from '@/hooks/useTranslate';
import { COMPLIANCE_TONES } from '@/models/dashboard';
import type { Schemas } from '@/types/api';
import { formatDate, formatDay } from '@/utils/format';
import { KeyFigure, NoDataCard } from './cards';

interface Props {
  scores: Schemas['ScorePoint'][];
}

function ScoreCard({ scores }: Props): ReactElement {
  const t = useTranslate();
  const first = scores[0];
  const last = scores.at(-1);
  if (!first || !last) return <NoDataCard message={t('insights.score.none')} />;
  const change = last.score - first.score;

  return (
    <Card>
      <Row>
        <KeyFigure value={String(last.score)} label={formatDay(last.date)} />
        {change > 0 && <Badge tone="success" icon="trending-up" label={t('insights.score.up', { points: change })} />}
        {change < 0 && (
          <Badge tone="danger" icon="trending-down" label={t('insights.score.down', { points: -change })} />
        )}
      </Row>
      {scores.length > 1 ? (
        <LineChart
          label={t('insights.score.title')}
          range={[0, 100]}
          points={scores.map(({ date, score, complianceLevel }) => ({
            label: formatDate(date, 'D MMM'),
            value: score,
            color: CHART_FILLS[COMPLIANCE_TONES[complianceLevel]],
          }))}
        />
      ) : (
        <Typography tone="neutral">{t('insights.score.firstDay')}</Typography>
      )}
    </Card>
  );
}

export function ScoreSection({ scores }: Props): ReactElement {
  const t = useTranslate();
  return (
    <>
      <SectionHeader title={t('insights.score.title')} />
      <ScoreCard scores={scores} />
    </>
  );
}
