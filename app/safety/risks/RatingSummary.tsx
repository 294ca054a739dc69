import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useTranslate } from '@/hooks/useTranslate';
import type { RiskFactors, RiskRating } from '@/models/riskScales';
import type { Schemas } from '@/types/api';
import { formatNumber } from '@/utils/format';
import { LEVEL_APPEARANCE } from './appearance';

interface Props {
  title: string;
  method: Schemas['RiskMethod'];
  factors: RiskFactors;
  /** Null while a factor is missing. */
  rating: Pick<RiskRating, 'score' | 'level'> | null;
}

export function RatingSummary({ title, method, factors, rating }: Props): ReactElement {
  const t = useTranslate();
  const factorTexts = {
    likelihood: formatNumber(factors.likelihood ?? 0),
    frequency: formatNumber(factors.frequency ?? 0),
    severity: formatNumber(factors.severity ?? 0),
  };

  return (
    <Row accessible aria-live="polite">
      <Fill>
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="caption" tone="neutral">
          {rating ? t(`risks.items.factors.${method}`, factorTexts) : t(`risks.items.rateHints.${method}`)}
        </Typography>
      </Fill>
      {rating && (
        <>
          <Typography variant="title" tone={LEVEL_APPEARANCE[rating.level].tone} maxFontSizeMultiplier={1.3}>
            {formatNumber(rating.score)}
          </Typography>
          <Badge {...LEVEL_APPEARANCE[rating.level]} label={t(`risks.levels.${rating.level}`)} />
        </>
      )}
    </Row>
  );
}
