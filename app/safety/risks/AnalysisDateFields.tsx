import { type ReactElement, useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldRow } from '@/components/form/FieldRow';
import type { FieldMessages } from '@/hooks/form/schemaResolver';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { calculateAnalysisDates, findReviewYears } from '@/models/riskAnalyses';
import type { Schemas } from '@/types/api';
import { findDateOrderError } from '../shared/dueDates';

interface Props {
  unitIds: (string | null)[];
  /** In a new analysis the review date follows the date and the units' hazard class until the user picks one. */
  isNew: boolean;
}

export function validateAnalysisDates({ date, nextReviewAt }: Schemas['RiskAnalysisDates']): FieldMessages {
  return { nextReviewAt: findDateOrderError(date, nextReviewAt) };
}

/** The RiskAnalysisDates fields of the enclosing FormProvider. */
export function AnalysisDateFields({ unitIds, isNew }: Props): ReactElement {
  const t = useTranslate();
  const { control, setValue } = useFormContext<Schemas['RiskAnalysisDates']>();
  const date = useWatch({ control, name: 'date' });
  const reviewYears = useReplicaQuery(findReviewYears, unitIds).data;
  const [isPrefilled, setIsPrefilled] = useState(isNew);

  useEffect(() => {
    if (!isPrefilled || reviewYears === undefined) return;
    setValue('nextReviewAt', calculateAnalysisDates(date, reviewYears).nextReviewAt);
  }, [isPrefilled, date, reviewYears, setValue]);

  return (
    <FieldFrame hint={reviewYears ? t('risks.reviewHint', { count: reviewYears }) : undefined}>
      <FieldRow>
        <DatePickerField control={control} name="date" label={t('risks.analysisFields.date')} />
        <DatePickerField
          control={control}
          name="nextReviewAt"
          label={t('risks.analysisFields.nextReviewAt')}
          onSelect={() => setIsPrefilled(false)}
        />
      </FieldRow>
    </FieldFrame>
  );
}
