import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import type { Tone } from '@/constants/palette';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { findRegulations } from '@/models/regulations';
import type { DeclarationFields } from '@/models/transportDeclarations';
import { calculateExemption, type Exemption } from '@/utils/adr';
import { formatNumber } from '@/utils/format';

const OUTCOME_TONES: Record<Exemption['outcome'], Tone> = {
  exempt: 'success',
  overLimit: 'warning',
  categoryZero: 'warning',
  notPackaged: 'warning',
  incomplete: 'neutral',
};

interface Props {
  shipment: DeclarationFields;
}

function useExemptionText(shipment: DeclarationFields): { tone: Tone; label: string; explanation: string } | null {
  const t = useTranslate();
  const rules = useReplicaQuery(findRegulations).data?.adr;
  if (!rules) return null;
  const { outcome, points } = calculateExemption(shipment, rules);
  const values = { points: formatNumber(points ?? 0), limit: formatNumber(rules.maxExemptPoints) };
  return {
    tone: OUTCOME_TONES[outcome],
    label: t(`declarations.exemptionLabels.${outcome}`, values),
    explanation: t(`declarations.exemptionExplanations.${outcome}`, values),
  };
}

export function ExemptionBadge({ shipment }: Props): ReactElement | null {
  const text = useExemptionText(shipment);
  return text && <Badge tone={text.tone} label={text.label} />;
}

export function ExemptionBanner({ shipment }: Props): ReactElement | null {
  const text = useExemptionText(shipment);
  return text && <Banner tone={text.tone} icon="calculator-outline" message={text.explanation} />;
}
