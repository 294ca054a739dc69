import { translate } from '@/locales/i18n';
import type { Training } from '@/models/trainings';
import { joinParts } from '@/utils/text';

/** 16 hours · Face to face */
export function formatDuration({ durationHours, delivery }: Training): string {
  return joinParts(
    translate('trainings.hourCount', { count: durationHours }),
    translate(`trainings.deliveries.${delivery}`),
  );
}
