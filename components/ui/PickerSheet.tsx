import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';
import { useTranslate } from '@/hooks/useTranslate';
import { foldText, replaceNoBreakCharacters } from '@/utils/text';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';
import { PickerRow } from './PickerRow';
import { SearchBar } from './SearchBar';
import { Typography } from './Typography';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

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

function toSearchText(text: string): string {
  return foldText(replaceNoBreakCharacters(text));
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
  const term = toSearchText(search.trim());
  const matches = term
    ? options.filter((option) => toSearchText(`${option.label} ${option.description ?? ''}`).includes(term))
    : options;

  function selectOption(value: Value): void {
    onSelect(value);
    if (!isMultiple) sheetProps.onClose();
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
        renderItem={({ item }) => (
          <PickerRow
            label={item.label}
            description={item.description}
            depth={term ? 0 : item.depth}
            isMultiple={isMultiple}
            isSelected={selectedValues.includes(item.value)}
            onPress={() => selectOption(item.value)}
          />
        )}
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
