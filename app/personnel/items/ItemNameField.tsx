import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/FieldFrame';
import { SuggestionField } from '@/components/form/SuggestionField';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listItemNames, type PersonItemType } from '@/models/personItems';

/** Suggests the names in use, because a renewal supersedes only an item of the same name. */
export function ItemNameField<Values extends FieldValues>({
  type,
  ...fieldProps
}: FieldProps<Values> & { type: PersonItemType }): ReactElement {
  const t = useTranslate();
  const usedNames = useReplicaQuery(listItemNames, type).data ?? [];
  return (
    <SuggestionField {...fieldProps} suggestions={[...usedNames, ...t(`personItems.${type}.suggestions`).split('|')]} />
  );
}
