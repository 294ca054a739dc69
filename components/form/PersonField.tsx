import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { PersonPickerSheet } from '@/components/PersonPickerSheet';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listPeopleByIds } from '@/models/people';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

const MAX_NAME_COUNT = 3;

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** The field holds an array of ids instead of one id or null. */
  isMultiple?: boolean;
  isClearable?: boolean;
  /** Offers only the people of this unit and the units below it. */
  unitId?: string | null;
}

export function PersonField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isMultiple,
  isClearable,
  unitId,
}: Props<Values>): ReactElement {
  const t = useTranslate();
  const {
    field: { ref: focusRef, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds: string[] = [value ?? []].flat();
  const people = useReplicaQuery(listPeopleByIds, selectedIds.slice(0, MAX_NAME_COUNT)).data;
  const valueText =
    people && people.length < selectedIds.length
      ? t('people.count', { count: selectedIds.length })
      : people?.map((person) => person.fullName).join(', ');
  const setSelectedIds = (ids: string[]): void => onChange(isMultiple ? ids : (ids[0] ?? null));

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focusRef={focusRef}>
      <PickerButton
        label={label}
        icon={isMultiple ? 'people-outline' : 'person-outline'}
        valueText={valueText}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => setSelectedIds([]) : undefined}
      />
      <PersonPickerSheet
        isVisible={isOpen}
        title={label}
        selectedIds={selectedIds}
        isMultiple={isMultiple}
        unitId={unitId}
        onChange={setSelectedIds}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
