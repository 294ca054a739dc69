import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { SelectField } from '@/components/form/SelectField';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { useTranslate } from '@/hooks/useTranslate';
import type { GridPosition } from '@/models/riskItems';
import {
  calculateRating,
  getStageFactors,
  listScaleFactors,
  type RiskScale,
  type RiskStage,
  STAGE_FIELDS,
} from '@/models/riskScales';
import type { Schemas } from '@/types/api';
import { formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { LEVEL_APPEARANCE } from './appearance';
import { getFactorLabel } from './factorLabels';
import { RatingSummary } from './RatingSummary';
import { type GridCell, RiskGrid } from './RiskGrid';

interface Props {
  control: Control<Schemas['RiskItemFields']>;
  scale: RiskScale;
  stage: RiskStage;
}

function MatrixField({ control, scale, stage }: Props): ReactElement {
  const t = useTranslate();
  const names = STAGE_FIELDS[stage];
  const {
    field: { ref: focusRef, value: likelihood, onChange: setLikelihood },
    fieldState,
  } = useController({ control, name: names.likelihood });
  const { value: severity, onChange: setSeverity } = useController({ control, name: names.severity }).field;
  const selected = likelihood && severity ? { likelihood, severity } : null;
  const factors = { likelihood, severity, frequency: null };
  const title = selected
    ? `${getFactorLabel('matrix', 'likelihood', selected.likelihood)} × ${getFactorLabel('matrix', 'severity', selected.severity)}`
    : t('risks.items.rate');

  function getCell(position: GridPosition): GridCell {
    const { score, level = 'low' } = calculateRating(scale, position) ?? {};
    return { tone: LEVEL_APPEARANCE[level].tone, value: score, description: `${score}, ${t(`risks.levels.${level}`)}` };
  }

  function selectPosition(position: GridPosition): void {
    setSeverity(position.severity);
    setLikelihood(position.likelihood);
  }

  return (
    <FieldFrame focusRef={focusRef} error={fieldState.invalid ? t('risks.items.ratingRequired') : undefined}>
      <Card>
        <RatingSummary title={title} method="matrix" factors={factors} rating={calculateRating(scale, factors)} />
        <RiskGrid
          label={t(`risks.itemFields.${names.score}`)}
          scale={scale}
          selected={selected}
          getCell={getCell}
          onSelect={selectPosition}
        />
      </Card>
    </FieldFrame>
  );
}

function FineKinneyField({ control, scale, stage }: Props): ReactElement {
  const t = useTranslate();
  const names = STAGE_FIELDS[stage];
  const factors = getStageFactors(useWatch({ control }), stage);
  const rating = calculateRating(scale, factors);
  const title = t(rating ? `risks.itemFields.${names.score}` : 'risks.items.rate');

  return (
    <Card style={styles.factors}>
      <RatingSummary title={title} method="fineKinney" factors={factors} rating={rating} />
      {listScaleFactors(scale).map((factor) => (
        <SelectField
          key={factor}
          control={control}
          name={names[factor]}
          label={t(`risks.itemFields.${names[factor]}`)}
          options={scale[factor].map((value) => ({
            value,
            label: joinParts(formatNumber(value), getFactorLabel('fineKinney', factor, value)),
          }))}
        />
      ))}
    </Card>
  );
}

export function RatingField(props: Props): ReactElement {
  return props.scale.method === 'matrix' ? <MatrixField {...props} /> : <FineKinneyField {...props} />;
}

const styles = StyleSheet.create({ factors: { gap: SPACING.lg } });
