import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import type { Operation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';
import type { AttendanceCounts } from '@/models/attendances';
import type { Training } from '@/models/trainings';

interface Props {
  training: Training;
  counts: AttendanceCounts;
  batch: Operation<void>;
}

/** The footer of a training whose attendees lack certificates. */
export function CertificateBatch({ training, counts, batch }: Props): ReactElement {
  const t = useTranslate();
  const { present, numbered, printed } = counts;
  const remainingCount = present - printed;
  const isRequested = training.status === 'certified' || numbered === present;
  if (!isRequested && !batch.isRunning) {
    return (
      <Button
        label={t('trainings.certificate.issue', { count: remainingCount })}
        icon="ribbon-outline"
        onPress={batch.run}
      />
    );
  }

  const progressText = t('trainings.certificate.progress', { printed, present });
  const isAwaitingNumbers = numbered < present && !batch.isRunning;
  return (
    <>
      <Typography variant="label" aria-live="polite">
        {isAwaitingNumbers ? t('trainings.certificate.awaitingNumbers') : progressText}
      </Typography>
      <ProgressBar label={progressText} fraction={printed / present} />
      <Button
        label={t('trainings.certificate.resume', { count: remainingCount })}
        isBusy={batch.isRunning}
        onPress={batch.run}
      />
    </>
  );
}
