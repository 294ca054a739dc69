import { useMutation } from '@tanstack/react-query';
import { describeError } from '@/services/api/errorText';
import { showToast } from './useToast';

export interface Operation<Input> {
  run(input: Input): void;
  isRunning: boolean;
}

/** Runs a button's asynchronous work, and shows a failure, or `successMessage`, as a toast. */
export function useOperation<Input = void>(
  operation: (input: Input) => Promise<unknown>,
  successMessage?: string,
): Operation<Input> {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => operation(input),
    onSuccess: () => successMessage && showToast(successMessage),
    onError: (error) => showToast(describeError(error), 'danger'),
  });
  return { run: mutate, isRunning: isPending };
}
