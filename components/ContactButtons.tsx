import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './ui/Button';
import { Row } from './ui/Row';
import { type Contact, useContactActions } from './useContactActions';

/** Opens the phone's dialer or mail app. */
export function ContactButtons(contact: Contact): ReactElement | null {
  const actions = useContactActions(contact);
  if (actions.length === 0) return null;

  return (
    <Row gap="md" isWrapping>
      {actions.map(({ label, icon, onPress }) => (
        <Button key={icon} label={label} icon={icon} variant="secondary" onPress={onPress} style={styles.button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
