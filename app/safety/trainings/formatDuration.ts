import { translateKey } from '@/locales/i18n';
import type { Training } from '@/models/trainings';
import { joinParts } from '@/utils/text';

/** 16 hours · Face to face */
export function formatDuration({ durationHours, delivery }: Training): string {
  return joinParts(
    translateKey('trainings.hourCount', { count: durationHours }),
    translateKey(`trainings.deliveries.${delivery}`),
  );
}
