import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useTranslate } from '@/hooks/useTranslate';
import type { Material } from '@/models/materials';
import { getToday } from '@/utils/dates';

/** Renders nothing while the safety data sheet is present and in date. */
export function SafetyDataSheetBadge({ material }: { material: Material }): ReactElement | null {
  const t = useTranslate();
  const { safetyDataSheetUrl, safetyDataSheetReviewAt } = material;
  if (!safetyDataSheetUrl) return <Badge tone="warning" icon="document-outline" label={t('materials.sheetMissing')} />;
  if (!safetyDataSheetReviewAt || safetyDataSheetReviewAt >= getToday()) return null;
  return <Badge tone="danger" icon="time-outline" label={t('materials.sheetOverdue')} />;
}
