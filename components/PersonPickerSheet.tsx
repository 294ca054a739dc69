import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { usePagedReplicaQuery, useReplicaFactory } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listPeople, type PersonFilter } from '@/models/people';
import { toggleItem } from '@/utils/arrays';
import { joinParts } from '@/utils/text';
import { useUnitOptions } from './form/UnitField';
import { BottomSheet, type SheetProps } from './ui/BottomSheet';
import { Button } from './ui/Button';
import { FilterPills } from './ui/FilterPills';
import { PickerRow } from './ui/PickerRow';
import { Fill, Row } from './ui/Row';
import { SearchBar } from './ui/SearchBar';
import { TextButton } from './ui/TextButton';
import { Typography } from './ui/Typography';
import { useDeferredAction } from './ui/useDeferredAction';

interface Props extends SheetProps {
  selectedIds: string[];
  /** A multiple choice stays open until the user is done. */
  isMultiple?: boolean;
  /** Offers only the people of this unit and the units below it. Without it the user can filter by unit. */
  unitId?: string | null;
  onChange(selectedIds: string[]): void;
}

interface OptionsProps extends Props {
  onCreate(unitId: PersonFilter['unitId']): void;
}

function PersonOptions({ selectedIds, isMultiple, unitId, onChange, onClose, onCreate }: OptionsProps): ReactElement {
  const t = useTranslate();
  const canCreate = usePermission('person:write');
  const createReplica = useReplicaFactory();
  const getUnitName = useUnitNames();
  const unitOptions = useUnitOptions();
  const [filter, setFilter] = useState<PersonFilter>({ status: 'employed', unitId, excludesAnonymized: true });
  const people = usePagedReplicaQuery(listPeople, filter);
  const selectAll = useOperation(async () => {
    const matches = await listPeople(createReplica(), filter);
    onChange([...new Set([...selectedIds, ...matches.map((person) => person.id)])]);
  });

  function selectPerson(id: string): void {
    if (isMultiple) {
      onChange(toggleItem(selectedIds, id));
    } else {
      onChange([id]);
      onClose();
    }
  }

  return (
    <>
      <SearchBar
        label={t('people.search')}
        value={filter.search ?? ''}
        onChange={(search) => setFilter({ ...filter, search })}
      />
      {!unitId && unitOptions.length > 1 && (
        <FilterPills
          options={[{ value: '', label: t('common.allUnits') }, ...unitOptions]}
          value={filter.unitId ?? ''}
          onChange={(value) => setFilter({ ...filter, unitId: value })}
        />
      )}
      {isMultiple && (
        <Row gap="lg">
          <Fill>
            <Typography variant="label" tone="neutral">
              {t('people.picker.selectedCount', { count: selectedIds.length })}
            </Typography>
          </Fill>
          {selectedIds.length > 0 && <TextButton label={t('people.picker.clear')} onPress={() => onChange([])} />}
          <TextButton label={t('people.picker.selectAll')} onPress={selectAll.run} />
        </Row>
      )}
      <FlatList
        data={people.data}
        extraData={selectedIds}
        renderItem={({ item }) => (
          <PickerRow
            label={item.fullName}
            description={joinParts(item.jobTitle, getUnitName(item.unitId))}
            isMultiple={isMultiple}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => selectPerson(item.id)}
          />
        )}
        onEndReached={people.loadMore}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={
          people.data && (
            <Typography tone="neutral">{t(filter.search ? 'common.noMatchTitle' : 'people.picker.empty')}</Typography>
          )
        }
      />
      {canCreate && people.data?.length === 0 && (
        <Button
          label={t('people.add')}
          icon="person-add-outline"
          variant="secondary"
          onPress={() => onCreate(filter.unitId || null)}
        />
      )}
      {isMultiple && <Button label={t('common.done')} onPress={onClose} />}
    </>
  );
}

/** Searches and pages the employees in SQL, and only while it is open. */
export function PersonPickerSheet(props: Props): ReactElement {
  const navigation = useAppNavigation();
  const { closeThenRun, onHidden } = useDeferredAction(props.onClose);
  return (
    <BottomSheet isVisible={props.isVisible} title={props.title} onClose={props.onClose} onHidden={onHidden}>
      <PersonOptions
        {...props}
        onCreate={(unitId) => closeThenRun(() => navigation.navigate('PersonForm', { unitId }))}
      />
    </BottomSheet>
  );
}

// A fixed basis keeps the search bar still while the matches change.
const styles = StyleSheet.create({ list: { flexBasis: 420, flexShrink: 1 } });
