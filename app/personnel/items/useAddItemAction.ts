import type { ButtonAction } from '@/components/ui/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCanEdit, useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/models/people';
import type { PersonItemType } from '@/models/personItems';
import { ITEM_TYPES } from './itemTypes';

/** Without `person`, the form asks for one. */
export function useAddItemAction(type: PersonItemType, person?: Person): ButtonAction | false {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const unitId = useDefaultUnitId();
  const canAdd = useCanEdit(`${type}:write`, person ?? { unitId });
  return (
    canAdd && {
      label: t(`personItems.${type}.add`),
      icon: 'add',
      onPress: () => navigation.navigate(ITEM_TYPES[type].formRoute, { personId: person?.id }),
    }
  );
}
