import type { ReactElement, ReactNode } from 'react';
import { FilterPills } from '@/components/ui/FilterPills';
import { SearchBar } from '@/components/ui/SearchBar';

export interface ListFilter<View> {
  view: View;
  search: string;
}

interface Props<View extends string> {
  searchLabel: string;
  views: readonly View[];
  getViewLabel(view: View): string;
  counts: NoInfer<Record<View, number>> | undefined;
  filter: ListFilter<View>;
  onChange(filter: ListFilter<View>): void;
  /** A button at the end of the search bar. */
  searchControl?: ReactNode;
  /** Further filters, between the search bar and the pills. */
  children?: ReactNode;
}

/** The search bar and filter pills of a RecordList. */
export function ListControls<View extends string>({
  searchLabel,
  views,
  getViewLabel,
  counts,
  filter,
  onChange,
  searchControl,
  children,
}: Props<View>): ReactElement {
  return (
    <>
      <SearchBar
        label={searchLabel}
        value={filter.search}
        onChange={(search) => onChange({ ...filter, search })}
        control={searchControl}
      />
      {children}
      <FilterPills
        options={views.map((view) => ({ value: view, label: getViewLabel(view), count: counts?.[view] }))}
        value={filter.view}
        onChange={(view) => onChange({ ...filter, view })}
      />
    </>
  );
}
