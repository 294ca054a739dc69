import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useTranslate } from '@/hooks/useTranslate';

export function RestrictionsRow({ text }: { text: string }): ReactElement {
  const t = useTranslate();
  return (
    <View accessible style={styles.row}>
      <Typography variant="label" tone="warning">
        {t('health.fields.restrictions')}
      </Typography>
      <Typography selectable>{text}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
