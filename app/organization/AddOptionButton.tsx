import { type ReactElement, useEffect, useRef } from 'react';
import type { ButtonAction } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { useSession } from '@/hooks/useSession';

interface Props extends ButtonAction {
  /** Undefined while they load. The button is hidden until then, or an existing option would count as added. */
  records: { id: string; createdBy: string }[] | undefined;
  /** Receives the id of the first of `records` that the user creates after a press. */
  onAdded(id: string): void;
}

/** Opens the form of a record that a picker lacks, so that the picker can select the saved record. */
export function AddOptionButton({ records, onAdded, onPress, ...buttonProps }: Props): ReactElement | null {
  const { userId } = useSession().workspace;
  const idsAtPress = useRef<string[]>(undefined);

  useEffect(() => {
    const previousIds = idsAtPress.current;
    const addedId =
      previousIds && records?.find(({ id, createdBy }) => createdBy === userId && !previousIds.includes(id))?.id;
    if (!addedId) return;
    idsAtPress.current = undefined;
    onAdded(addedId);
  }, [records, userId, onAdded]);

  function openForm(): void {
    idsAtPress.current = records?.map(({ id }) => id);
    onPress();
  }

  if (!records) return null;
  return (
    <Row>
      <TextButton {...buttonProps} onPress={openForm} />
    </Row>
  );
}
