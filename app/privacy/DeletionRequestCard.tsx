import type { ReactElement } from 'react';
import { DueBadge } from '@/components/DueBadge';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import type { Tone } from '@/constants/palette';
import { useTranslate } from '@/hooks/useTranslate';
import type { DeletionRequest } from '@/models/deletionRequests';
import { countDaysUntil } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';

const WARNING_DAYS = 7;
const AVATAR_SIZE = 44;
const STATUS_TONES: Record<DeletionRequest['status'], Tone> = {
  pending: 'warning',
  completed: 'success',
  declined: 'danger',
  withdrawn: 'neutral',
};

export function RequestStatusBadge({ status }: Pick<DeletionRequest, 'status'>): ReactElement {
  const t = useTranslate();
  return <Badge label={t(`privacy.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

function calculateElapsedFraction({ receivedAt, dueAt }: DeletionRequest): number {
  const elapsedDays = Math.max(0, -countDaysUntil(receivedAt));
  return elapsedDays / Math.max(1, elapsedDays + Math.max(0, countDaysUntil(dueAt)));
}

export function DeletionRequestCard({
  request,
  onPress,
}: {
  request: DeletionRequest;
  onPress?(): void;
}): ReactElement {
  const t = useTranslate();
  const { subjectName, subjectType, receivedAt, dueAt, status, syncState } = request;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {status === 'completed' ? (
          <IconTile icon="person-remove-outline" tone="neutral" size={AVATAR_SIZE} isRound />
        ) : (
          <Avatar name={subjectName} size={AVATAR_SIZE} />
        )}
        <Fill>
          <Typography variant="subheading">{subjectName}</Typography>
          <Typography variant="caption" tone="neutral">
            {joinParts(
              t(`privacy.subjectTypes.${subjectType}`),
              t('privacy.list.received', { date: formatDate(receivedAt) }),
            )}
          </Typography>
        </Fill>
      </Row>
      {status === 'pending' && (
        <ProgressBar fraction={calculateElapsedFraction(request)} label={t('privacy.list.elapsed')} />
      )}
      <Row gap="sm" isWrapping>
        <RequestStatusBadge status={status} />
        {status === 'pending' && <DueBadge dueAt={dueAt} warningDays={WARNING_DAYS} />}
        <SyncBadge state={syncState} />
      </Row>
    </Card>
  );
}
