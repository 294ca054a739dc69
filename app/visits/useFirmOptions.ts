import type { PickerOption } from '@/components/ui/PickerSheet';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { listFirms } from '@/models/firms';
import type { ServiceModule } from '@/types/api';

/** The module's linked firms, and the selected one even if it is unlinked. Undefined while loading. */
export function useFirmOptions(module: ServiceModule, selectedId: string | null): PickerOption<string>[] | undefined {
  return useReplicaQuery(listFirms)
    .data?.filter(({ id, kind, isLinked }) => (kind === module && isLinked) || id === selectedId)
    .map(({ id, name }) => ({ value: id, label: name }));
}
