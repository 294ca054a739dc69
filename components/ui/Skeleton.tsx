import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { Card } from './Card';
import { Row } from './Row';

const TITLE_WIDTHS = ['70%', '55%', '80%', '45%', '62%'] as const;

export function Skeleton({ cardCount = TITLE_WIDTHS.length }: { cardCount?: number }): ReactElement {
  const t = useTranslate();
  const fill = { backgroundColor: usePalette().tones.neutral.tint, borderRadius: RADIUS.pill };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {TITLE_WIDTHS.slice(0, cardCount).map((width) => (
        <Card key={width} style={styles.list}>
          <View style={[fill, styles.caption]} />
          <View style={[fill, styles.title, { width }]} />
          <Row>
            <View style={[fill, styles.avatar]} />
            <View style={[fill, styles.caption]} />
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  caption: { width: '34%', height: 12 },
  title: { height: 16 },
  avatar: { width: 24, height: 24 },
});
