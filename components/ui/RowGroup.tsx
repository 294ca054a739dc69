import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Card } from './Card';

/** A card of ListRow or FactRow elements, with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement | null {
  const { border } = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && { borderTopWidth: 1, borderTopColor: border }}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, gap: 0 } });
