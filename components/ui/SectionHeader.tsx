import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import type { ButtonAction } from './Button';
import { Row } from './Row';
import { TextButton } from './TextButton';
import { Typography } from './Typography';

interface Props {
  title: string;
  note?: string;
  action?: ButtonAction | false;
}

export function SectionHeader({ title, note, action }: Props): ReactElement {
  return (
    <Row style={styles.header}>
      <Typography role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </Typography>
      {note ? (
        <Typography variant="label" tone="neutral">
          {note}
        </Typography>
      ) : null}
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs },
  title: { flex: 1 },
  // The touch target extends into the gaps above and below.
  action: { marginVertical: -SPACING.md },
});
