import type { ReactElement } from 'react';
import type { QueryState } from '@/hooks/useReplicaQuery';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { ScreenContent } from './ScreenContent';
import type { ScreenHeaderProps } from './ScreenHeader';

interface Props extends ScreenHeaderProps {
  query: QueryState<unknown>;
}

/** What a detail screen or form returns until its record is loaded, or once it is gone. */
export function FallbackScreen({ query, ...headerProps }: Props): ReactElement {
  return (
    <Screen {...headerProps}>
      <ScreenContent>
        <QueryFallback query={query} cardCount={3} />
      </ScreenContent>
    </Screen>
  );
}
