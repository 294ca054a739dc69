import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { invalidateReplicaQueries } from '@/hooks/useReplicaQuery';

/** A query over units whose first run is under way. `finishRun` ends the oldest unfinished run with `value`. */
function startUnitQuery() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const resolvers: ((result: { value: string; topics: string[] }) => void)[] = [];
  const observer = new QueryObserver<{ value: string }>(queryClient, {
    queryKey: ['replica'],
    queryFn: () => new Promise((resolve) => resolvers.push(resolve)),
  });
  observer.subscribe(() => {});

  async function finishRun(value: string): Promise<void> {
    await waitFor(() => expect(resolvers).not.toEqual([]));
    resolvers.shift()!({ value, topics: ['unit'] });
  }
  return { queryClient, finishRun, getValue: () => observer.getCurrentResult().data?.value };
}

it('shows the result of a run that a change overlapped', async () => {
  const { queryClient, finishRun, getValue } = startUnitQuery();
  void invalidateReplicaQueries(queryClient, new Set(['unit']));

  await finishRun('before the change');

  await waitFor(() => expect(getValue()).toBe('before the change'));
});

it('runs a query again after a run that a change overlapped', async () => {
  const { queryClient, finishRun, getValue } = startUnitQuery();
  void invalidateReplicaQueries(queryClient, new Set(['unit']));

  await finishRun('before the change');
  await finishRun('after the change');

  await waitFor(() => expect(getValue()).toBe('after the change'));
});
