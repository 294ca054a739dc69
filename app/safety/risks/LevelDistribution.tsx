import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { RADIUS } from '@/constants/layout';
import { CHART_FILLS } from '@/constants/palette';
import { useTranslate } from '@/hooks/useTranslate';
import type { LevelCount } from '@/models/riskAnalyses';
import { LEVEL_APPEARANCE } from './appearance';

export function LevelDistribution({ levelCounts }: { levelCounts: LevelCount[] }): ReactElement | null {
  const t = useTranslate();
  if (levelCounts.length === 0) return null;
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {levelCounts.map(({ level, count }) => (
          <View key={level} style={{ flex: count, backgroundColor: CHART_FILLS[LEVEL_APPEARANCE[level].tone] }} />
        ))}
      </View>
      <Row isWrapping gap="xs">
        {levelCounts.map(({ level, count }) => (
          <Badge key={level} tone={LEVEL_APPEARANCE[level].tone} label={`${t(`risks.levels.${level}`)} ${count}`} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, flexDirection: 'row', gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
