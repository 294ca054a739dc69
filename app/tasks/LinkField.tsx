import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { FlatList, StyleSheet } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PickerButton } from '@/components/form/PickerButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { FilterPills } from '@/components/ui/FilterPills';
import { PickerRow } from '@/components/ui/PickerRow';
import { SearchBar } from '@/components/ui/SearchBar';
import { Typography } from '@/components/ui/Typography';
import { useAppContext } from '@/hooks/useAppContext';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { filterLinkableTypes, type LinkTarget, listLinkTargets } from '@/models/linkTargets';
import { getRecordTypeLabel } from '@/models/recordText';
import type { Schemas } from '@/types/api';
import { truncateText } from '@/utils/text';
import { useLinkedRecordName } from './useLinkedRecordName';

const MAX_TEXT_LENGTH = 90;

interface OptionsProps {
  selectedType: string | null | undefined;
  selectedId: string | null | undefined;
  onSelect(target: LinkTarget): void;
}

function LinkOptions({ selectedType, selectedId, onSelect }: OptionsProps): ReactElement {
  const t = useTranslate();
  const links = useAppContext().features.flatMap((feature) => feature.recordLinks ?? []);
  const types =
    useReplicaQuery(
      filterLinkableTypes,
      links.map((link) => link.type),
    ).data ?? [];
  const [chosenType, setChosenType] = useState(selectedType);
  const [search, setSearch] = useState('');
  const type = types.find((candidate) => candidate === chosenType) ?? types[0];
  const targets = usePagedReplicaQuery(listLinkTargets, { type, search });

  return (
    <>
      <SearchBar label={t('tasks.link.search')} value={search} onChange={setSearch} />
      {type && (
        <FilterPills
          value={type}
          onChange={setChosenType}
          options={types.map((value) => ({ value, label: getRecordTypeLabel(value) }))}
        />
      )}
      <FlatList
        data={targets.data}
        renderItem={({ item }) => (
          <PickerRow
            label={truncateText(item.name, MAX_TEXT_LENGTH) || getRecordTypeLabel(item.type)}
            description={item.description}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        )}
        onEndReached={targets.loadMore}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={search ? <Typography tone="neutral">{t('common.noMatchTitle')}</Typography> : null}
      />
    </>
  );
}

export function LinkField({ control }: { control: Control<Schemas['TaskFields']> }): ReactElement {
  const t = useTranslate();
  const { field: typeField } = useController({ control, name: 'linkType' });
  const {
    field: { ref: focusRef, value: linkId, onChange: setLinkId },
    fieldState,
  } = useController({ control, name: 'linkId' });
  const [isOpen, setIsOpen] = useState(false);
  const name = useLinkedRecordName(typeField.value, linkId);
  const label = t('tasks.fields.linkId');

  function selectTarget(target: LinkTarget | null): void {
    typeField.onChange(target?.type ?? null);
    setLinkId(target?.id ?? null);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message} focusRef={focusRef}>
      <PickerButton
        label={label}
        icon="link-outline"
        placeholder={t('tasks.link.none')}
        valueText={linkId && name === null ? t('tasks.link.unavailable') : (name ?? undefined)}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={() => selectTarget(null)}
      />
      <BottomSheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <LinkOptions selectedType={typeField.value} selectedId={linkId} onSelect={selectTarget} />
      </BottomSheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ list: { flexBasis: 420, flexShrink: 1 } });
