import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import type { GlyphName } from '@/types/icons';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

interface Props {
  icon: GlyphName;
  tone?: Tone;
  title: string;
  subtitle: string | undefined;
  badge?: BadgeProps | false;
  onPress(): void;
}

/** One cell of a TileGrid. */
export function MenuTile({ icon, tone, title, subtitle, badge, onPress }: Props): ReactElement {
  return (
    <View style={styles.cell}>
      <Card onPress={onPress} style={styles.card}>
        <View>
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="caption" tone="neutral">
            {subtitle ?? ' '}
          </Typography>
        </View>
        <View style={styles.iconRow}>
          <IconTile icon={icon} tone={tone} />
          {badge && <Badge {...badge} />}
        </View>
      </Card>
    </View>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { width: '50%', padding: SPACING.md / 2 },
  // Reversed, so that a screen reader announces the title before the badge.
  card: { flexGrow: 1, flexDirection: 'column-reverse', justifyContent: 'flex-end', padding: 14 },
  iconRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
