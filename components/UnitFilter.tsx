import { type ReactElement, useState } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import { PickerButton } from './form/PickerButton';
import { useUnitOptions } from './form/UnitField';
import { type PickerOption, PickerSheet } from './ui/PickerSheet';

interface Props {
  /** Null for all units. */
  unitId: string | null;
  onChange(unitId: string | null): void;
}

/** Narrows a list to one unit. */
export function UnitFilter({ unitId, onChange }: Props): ReactElement {
  const t = useTranslate();
  const unitOptions = useUnitOptions();
  const [isOpen, setIsOpen] = useState(false);
  const options: PickerOption<string | null>[] = [{ value: null, label: t('common.allUnits') }, ...unitOptions];

  return (
    <>
      <PickerButton
        label={t('common.unit')}
        icon="business-outline"
        valueText={options.find((option) => option.value === unitId)?.label}
        onPress={() => setIsOpen(true)}
        onClear={unitId ? () => onChange(null) : undefined}
      />
      <PickerSheet
        isVisible={isOpen}
        title={t('common.unit')}
        options={options}
        selectedValues={[unitId]}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
