import type { ReactElement } from 'react';
import type { ComponentContribution } from '@/types/features';

export function ContributionList({ entries }: { entries: ComponentContribution[] }): ReactElement {
  return (
    <>
      {entries.map(({ order, Component }) => (
        <Component key={order} />
      ))}
    </>
  );
}
