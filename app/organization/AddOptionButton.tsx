import { type ReactElement, useEffect, useRef } from 'react';
import type { ButtonAction } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';

interface Props extends ButtonAction {
  /** Undefined while they load. The button is hidden until then, or an existing option would count as added. */
  optionIds: string[] | undefined;
  /** Receives the first id that is added to `optionIds` after a press. */
  onAdded(id: string): void;
}

/** Opens the form of a record that a picker lacks, so that the picker can select the saved record. */
export function AddOptionButton({ optionIds, onAdded, onPress, ...buttonProps }: Props): ReactElement | null {
  const idsAtPress = useRef<string[]>(undefined);

  useEffect(() => {
    const previousIds = idsAtPress.current;
    const addedId = previousIds && optionIds?.find((id) => !previousIds.includes(id));
    if (!addedId) return;
    idsAtPress.current = undefined;
    onAdded(addedId);
  }, [optionIds, onAdded]);

  function openForm(): void {
    idsAtPress.current = optionIds;
    onPress();
  }

  if (!optionIds) return null;
  return (
    <Row>
      <TextButton {...buttonProps} onPress={openForm} />
    </Row>
  );
}
