import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { FieldProps } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { FilterPills } from '@/components/ui/FilterPills';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listItemNames, type PersonItemType } from '@/models/personItems';
import { foldText } from '@/utils/text';

/** Suggests the names in use, because a renewal supersedes only an item of the same name. */
export function ItemNameField<Values extends FieldValues>({
  type,
  ...fieldProps
}: FieldProps<Values> & { type: PersonItemType }): ReactElement {
  const t = useTranslate();
  const { value, onChange } = useController(fieldProps).field;
  const usedNames = useReplicaQuery(listItemNames, type).data ?? [];
  const names = [...new Set([...usedNames, ...t(`personItems.${type}.suggestions`).split('|')])];
  const options = names
    .filter((name) => foldText(name).includes(foldText(value)))
    .map((name) => ({ value: name, label: name }));

  return (
    <>
      <TextField {...fieldProps} />
      {options.length > 0 && <FilterPills<string> options={options} value={value} onChange={onChange} />}
    </>
  );
}
