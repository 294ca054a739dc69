import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { useTranslate } from '@/hooks/useTranslate';
import { foldText } from '@/utils/text';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';
import { Icon } from './Icon';
import { Fill } from './Row';
import { SearchBar } from './SearchBar';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const MIN_SEARCHABLE_OPTION_COUNT = 8;
const MAX_INDENT_DEPTH = 6;
const MARKS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** The indentation level in a tree. */
  depth?: number;
}

interface Props<Value> extends SheetProps {
  options: PickerOption<Value>[];
  selectedValues: Value[];
  /** A multiple choice stays open until the user is done. */
  isMultiple?: boolean;
  onSelect(value: Value): void;
}

export function PickerSheet<Value>({
  options,
  selectedValues,
  isMultiple,
  onSelect,
  ...sheetProps
}: Props<Value>): ReactElement {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  const term = foldText(search.trim());
  const matches = term
    ? options.filter((option) => foldText(`${option.label} ${option.description ?? ''}`).includes(term))
    : options;
  const role = isMultiple ? 'checkbox' : 'radio';

  function selectOption(value: Value): void {
    onSelect(value);
    if (!isMultiple) sheetProps.onClose();
  }

  function renderOption({ value, label, description, depth = 0 }: PickerOption<Value>): ReactElement {
    const isSelected = selectedValues.includes(value);
    const paddingLeft = term ? 0 : Math.min(depth, MAX_INDENT_DEPTH) * SPACING.lg;
    return (
      <Touchable
        role={role}
        aria-checked={isSelected}
        onPress={() => selectOption(value)}
        style={[styles.option, { paddingLeft }]}
      >
        <Fill>
          <Typography variant="bodyMedium" tone={isSelected ? 'info' : undefined}>
            {label}
          </Typography>
          {description ? (
            <Typography variant="caption" tone="neutral">
              {description}
            </Typography>
          ) : null}
        </Fill>
        <Icon
          name={MARKS[role][isSelected ? 'selected' : 'unselected']}
          size={22}
          tone={isSelected ? 'info' : 'neutral'}
        />
      </Touchable>
    );
  }

  return (
    <BottomSheet {...sheetProps} onHidden={() => setSearch('')}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchBar label={t('common.search')} value={search} onChange={setSearch} />
      )}
      <FlatList
        data={matches}
        extraData={selectedValues}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Typography tone="neutral">{t(term ? 'common.noMatchTitle' : 'common.noOptions')}</Typography>
        }
      />
      {isMultiple && <Button label={t('common.done')} onPress={sheetProps.onClose} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: CONTROL_HEIGHT.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
