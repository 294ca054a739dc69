import type { PickerOption } from '@/components/ui/PickerSheet';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listUnitTree } from '@/models/units';

/** The top level, and every unit outside the subtree of `unitId`. */
export function useParentOptions(unitId: string): PickerOption<string | null>[] {
  const t = useTranslate();
  const units = useReplicaQuery(listUnitTree).data ?? [];
  return [
    { value: null, label: t('organization.unit.topLevel') },
    ...units
      .filter((unit) => !unit.pathIds.includes(unitId))
      .map(({ id, name, depth }) => ({ value: id, label: name, depth })),
  ];
}
