import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useConnectivity } from '@/hooks/useConnectivity';
import type { QueryState } from '@/hooks/useReplicaQuery';
import { useSession } from '@/hooks/useSession';
import { type DeletionRequest, fetchErasurePreview } from '@/models/deletionRequests';
import type { Schemas } from '@/types/api';
import { toggleItem } from '@/utils/arrays';

export interface ErasureReview {
  query: QueryState<Schemas['ErasurePreview']>;
  /** False while the shown preview may predate the current `includedIds`. */
  isCurrent: boolean;
  includedIds: string[];
  keptKeys: string[];
  toggleProfile(id: string): void;
  setMentionsRedacted(keys: string[], isRedacted: boolean): void;
}

/** The preview with the admin's choices. It quotes personal data, so it is never stored on the phone. */
export function useErasureReview(request: DeletionRequest): ErasureReview {
  const { api } = useSession().workspace;
  const { isOnline } = useConnectivity();
  const [includedIds, setIncludedIds] = useState<string[]>([]);
  const [choicesByKey, setChoicesByKey] = useState<Record<string, boolean>>({});
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: ['erasurePreview', request.id, includedIds, isOnline],
    queryFn: () => fetchErasurePreview(api, request, includedIds),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const keptMentions = data?.mentions.filter(({ key, isSuggested }) => !(choicesByKey[key] ?? isSuggested)) ?? [];

  return {
    query: { data, error, retry: refetch },
    isCurrent: !isFetching,
    includedIds,
    keptKeys: keptMentions.map(({ key }) => key),
    toggleProfile: (id) => setIncludedIds((ids) => toggleItem(ids, id)),
    setMentionsRedacted: (keys, isRedacted) =>
      setChoicesByKey((choices) => ({ ...choices, ...Object.fromEntries(keys.map((key) => [key, isRedacted])) })),
  };
}
