import { useSession } from '@/hooks/useSession';
import { useWrites } from '@/hooks/useWrites';
import {
  buildAttendanceMarks,
  buildAttendeeAddition,
  MAX_PEOPLE_PER_REQUEST,
  type TrainingSummary,
} from '@/models/attendances';
import type { WriteRequest } from '@/services/database/writeQueue';
import { splitIntoChunks } from '@/utils/arrays';

interface AttendanceWrites {
  addAttendees(training: TrainingSummary, personIds: string[]): Promise<void>;
  markAttendees(training: TrainingSummary, personIds: string[], isPresent: boolean): Promise<void>;
}

export function useAttendanceWrites(): AttendanceWrites {
  const { queueWrite } = useWrites();
  const { getNow } = useSession().workspace;

  async function queueInChunks(personIds: string[], buildRequest: (chunk: string[]) => WriteRequest): Promise<void> {
    for (const chunk of splitIntoChunks(personIds, MAX_PEOPLE_PER_REQUEST)) await queueWrite(buildRequest(chunk));
  }

  return {
    addAttendees: (training, personIds) => queueInChunks(personIds, (chunk) => buildAttendeeAddition(training, chunk)),
    markAttendees: (training, personIds, isPresent) =>
      queueInChunks(personIds, (chunk) =>
        buildAttendanceMarks(training, { personIds: chunk, present: isPresent, markedAt: getNow().toISOString() }),
      ),
  };
}
