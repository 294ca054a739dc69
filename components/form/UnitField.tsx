import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { PickerOption } from '@/components/ui/PickerSheet';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listUnitTree } from '@/models/units';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface Props<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  label?: string;
  /** Leaves out "Whole organization". */
  isRequired?: boolean;
  onSelect?(unitId: string | null): void;
}

/** The member's units as an indented tree. */
export function useUnitOptions(): PickerOption<string>[] {
  const units = useReplicaQuery(listUnitTree).data ?? [];
  return units.map(({ id, name, depth }) => ({ value: id, label: name, depth }));
}

export function UnitField<Values extends FieldValues>({
  label,
  isRequired,
  ...fieldProps
}: Props<Values>): ReactElement {
  const t = useTranslate();
  const unitOptions = useUnitOptions();
  const allowsNoUnit = useMembership().unitScope.length === 0 && !isRequired;
  const options: PickerOption<string | null>[] = allowsNoUnit
    ? [{ value: null, label: t('common.wholeOrganization') }, ...unitOptions]
    : unitOptions;
  return <SelectField {...fieldProps} label={label ?? t('common.unit')} icon="business-outline" options={options} />;
}
