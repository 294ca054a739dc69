import { type Operation, useOperation } from '@/hooks/useOperation';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildAcknowledgement, type Instruction, MAX_ACKNOWLEDGEMENT_COUNT } from '@/models/instructions';
import { splitIntoChunks } from '@/utils/arrays';

/** Records that the people with the given ids have read `instruction` now. */
export function useAcknowledgement(instruction: Instruction, onRecorded?: () => void): Operation<string[]> {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { getNow } = useSession().workspace;

  return useOperation(async (allPersonIds: string[]) => {
    const acknowledgedAt = getNow().toISOString();
    for (const personIds of splitIntoChunks(allPersonIds, MAX_ACKNOWLEDGEMENT_COUNT)) {
      await queueWrite(buildAcknowledgement(instruction, { personIds, acknowledgedAt }));
    }
    onRecorded?.();
  }, t('instructions.recorded'));
}
