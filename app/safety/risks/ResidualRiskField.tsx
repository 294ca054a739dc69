import { type ReactElement, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useTranslate } from '@/hooks/useTranslate';
import { listScaleFactors, type RiskScale, STAGE_FIELDS } from '@/models/riskScales';
import type { Schemas } from '@/types/api';
import { RatingField } from './RatingField';

interface Props {
  form: UseFormReturn<Schemas['RiskItemFields']>;
  scale: RiskScale;
}

export function ResidualRiskField({ form, scale }: Props): ReactElement {
  const t = useTranslate();
  const names = listScaleFactors(scale).map((factor) => STAGE_FIELDS.residual[factor]);
  const [isOpen, setIsOpen] = useState(() => form.getValues(names).some(Boolean));

  function removeRating(): void {
    for (const name of names) form.setValue(name, null, { shouldDirty: true });
    form.clearErrors(names);
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <Row>
        <TextButton label={t('risks.items.addResidual')} icon="trending-down" onPress={() => setIsOpen(true)} />
      </Row>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('risks.items.residualTitle')}
        action={{ label: t('common.remove'), onPress: removeRating }}
      />
      <RatingField control={form.control} scale={scale} stage="residual" />
    </>
  );
}
