import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import type { GlyphName } from '@/types/icons';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Fill } from './Row';
import { Typography } from './Typography';

export interface TimelineEntry {
  key: string;
  icon: GlyphName;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      {entries.map(({ key, icon, tone, title, subtitle }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <View key={key} accessible style={styles.entry}>
            <View style={styles.marker}>
              <IconTile icon={icon} tone={tone} size={28} isRound />
              {!isLast && <View style={[styles.connector, { backgroundColor: palette.border }]} />}
            </View>
            <Fill style={!isLast && styles.spacedText}>
              <Typography variant="bodyStrong">{title}</Typography>
              <Typography variant="caption" tone="neutral">
                {subtitle}
              </Typography>
            </Fill>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  entry: { flexDirection: 'row', gap: SPACING.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  spacedText: { paddingBottom: SPACING.md },
});
