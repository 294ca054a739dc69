import type { ReactElement } from 'react';
import { ListRow } from './ui/ListRow';
import { RowGroup } from './ui/RowGroup';
import { type Contact, useContactActions } from './useContactActions';

/** A card whose rows start a call or an e-mail. It is empty without either detail. */
export function ContactRows(contact: Contact): ReactElement {
  return (
    <RowGroup>
      {useContactActions(contact).map(({ icon, address, label, onPress }) => (
        <ListRow key={icon} icon={icon} title={address} subtitle={label} onPress={onPress} />
      ))}
    </RowGroup>
  );
}
