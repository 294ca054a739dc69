import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useOperation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';
import { Button } from './ui/Button';
import { Row } from './ui/Row';

interface Props {
  phone?: string | null;
  email?: string | null;
}

/** Opens the phone's dialer or mail app. */
export function ContactButtons({ phone, email }: Props): ReactElement | null {
  const t = useTranslate();
  const opening = useOperation((url: string) => Linking.openURL(url));
  if (!phone && !email) return null;

  return (
    <Row gap="md" isWrapping>
      {phone && (
        <Button
          label={t('people.call')}
          icon="call-outline"
          variant="secondary"
          onPress={() => opening.run(`tel:${phone.replace(/[^\d+]/g, '')}`)}
          style={styles.button}
        />
      )}
      {email && (
        <Button
          label={t('people.sendMail')}
          icon="mail-outline"
          variant="secondary"
          onPress={() => opening.run(`mailto:${email}`)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
