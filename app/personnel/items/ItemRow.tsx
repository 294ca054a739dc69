import { type ReactElement, useState } from 'react';
import { EXPIRY_TONES, ExpiryBadge } from '@/components/ExpiryBadge';
import { useRowDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { getExpiryState } from '@/models/expiry';
import { getItemDueDate, getItemName, type PersonItem, type PersonItemType } from '@/models/personItems';
import { buildPpeIssueDeletion } from '@/models/ppeIssues';
import { buildQualificationDeletion } from '@/models/qualifications';
import { describeItem, ITEM_TYPES } from './itemTypes';

interface Props {
  type: PersonItemType;
  item: PersonItem;
  canEdit: boolean;
}

export function ItemRow({ type, item, canEdit }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const deleteAction = useRowDeleteAction(
    'kind' in item ? buildQualificationDeletion(item) : buildPpeIssueDeletion(item),
  );
  const { icon, formRoute } = ITEM_TYPES[type];
  const { id, personId, isSuperseded, syncState } = item;
  const name = getItemName(item);
  const dueDate = getItemDueDate(item);
  const expiryState = getExpiryState(dueDate);

  return (
    <>
      <ListRow
        icon={icon}
        iconTone={isSuperseded ? 'neutral' : EXPIRY_TONES[expiryState]}
        title={name}
        subtitle={describeItem(item)}
        badges={syncState !== 'synced' && <SyncBadge state={syncState} />}
        trailing={!isSuperseded && expiryState !== 'valid' && <ExpiryBadge expiresAt={dueDate} />}
        onPress={canEdit ? () => setIsMenuOpen(true) : undefined}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={name}
        actions={[
          !isSuperseded && {
            label: t(`personItems.${type}.renew`),
            icon: 'refresh',
            onPress: () => navigation.navigate(formRoute, { personId, name }),
          },
          { label: t('common.edit'), icon: 'create-outline', onPress: () => navigation.navigate(formRoute, { id }) },
          deleteAction,
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
