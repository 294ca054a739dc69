import { useRef } from 'react';

interface DeferredAction {
  /** Closes the modal, and runs `action` once it is hidden. */
  closeThenRun(action: () => void): void;
  onHidden(): void;
}

/** iOS drops a modal, picker or share sheet that opens while another modal is still closing. */
export function useDeferredAction(onClose: () => void): DeferredAction {
  const pendingAction = useRef<() => void>(undefined);
  return {
    closeThenRun(action) {
      pendingAction.current = action;
      onClose();
    },
    onHidden() {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      action?.();
    },
  };
}
