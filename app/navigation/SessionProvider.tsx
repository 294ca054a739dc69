import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { invalidateReplicaQueries } from '@/hooks/useReplicaQuery';
import { SessionContext } from '@/hooks/useSession';
import { watchToday } from '@/hooks/useToday';
import type { Session } from '@/services/session/sessionManager';

interface Props {
  session: Session;
  children: ReactNode;
}

function createQueryClient(): QueryClient {
  // Queries read SQLite, so they run offline and stay fresh until the database reports a change.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      // Not 0: the collector polls at this interval for as long as an unmounted mutation is pending.
      mutations: { networkMode: 'always', gcTime: 500 },
    },
  });
}

/** Overdue and expired states change with the date alone. */
function invalidateDatedQueries(queryClient: QueryClient): void {
  for (const source of ['replica', 'server']) void queryClient.invalidateQueries({ queryKey: [source] });
}

/** The query cache lives and ends with the session, so that the next user sees nothing of it. */
export function SessionProvider({ session, children }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const { database } = session.workspace;
  useEffect(
    () => database.subscribe((topics) => void invalidateReplicaQueries(queryClient, topics)),
    [database, queryClient],
  );
  useEffect(() => watchToday(() => invalidateDatedQueries(queryClient)), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session}>{children}</SessionContext>
    </QueryClientProvider>
  );
}
