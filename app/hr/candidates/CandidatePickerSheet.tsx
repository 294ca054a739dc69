import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { PickerRow } from '@/components/ui/PickerRow';
import { SearchBar } from '@/components/ui/SearchBar';
import { Typography } from '@/components/ui/Typography';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { usePagedReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { type Candidate, listCandidates } from '@/models/candidates';

interface Props {
  isVisible: boolean;
  /** Its applicants are not offered. */
  postingId: string;
  onSelect(candidate: Candidate): void;
  onCreate(): void;
  onClose(): void;
}

function CandidateOptions({ postingId, onSelect }: Pick<Props, 'postingId' | 'onSelect'>): ReactElement {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  const candidates = usePagedReplicaQuery(listCandidates, { group: 'all', search, excludedPostingId: postingId });
  return (
    <>
      <SearchBar label={t('hr.candidates.search')} value={search} onChange={setSearch} />
      <FlatList
        data={candidates.data}
        renderItem={({ item }) => (
          <PickerRow
            label={item.fullName}
            description={item.email ?? item.phone ?? undefined}
            isSelected={false}
            onPress={() => onSelect(item)}
          />
        )}
        onEndReached={candidates.loadMore}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={
          candidates.data ? (
            <Typography tone="neutral">{t(search ? 'common.noMatchTitle' : 'hr.candidates.noOthers')}</Typography>
          ) : (
            <QueryFallback query={candidates} cardCount={1} />
          )
        }
      />
    </>
  );
}

export function CandidatePickerSheet({ isVisible, postingId, onSelect, onCreate, onClose }: Props): ReactElement {
  const t = useTranslate();
  const { closeThenRun, onHidden } = useDeferredAction(onClose);
  return (
    <BottomSheet isVisible={isVisible} title={t('hr.applications.add')} onClose={onClose} onHidden={onHidden}>
      <CandidateOptions postingId={postingId} onSelect={(candidate) => closeThenRun(() => onSelect(candidate))} />
      <Button label={t('hr.candidates.add')} icon="person-add-outline" onPress={() => closeThenRun(onCreate)} />
    </BottomSheet>
  );
}

// A fixed basis keeps the search bar still while the matches change.
const styles = StyleSheet.create({ list: { flexBasis: 280, flexShrink: 1 } });
