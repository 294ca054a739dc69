import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import type { RiskItem } from '@/models/riskItems';
import { formatNumber } from '@/utils/format';
import { LEVEL_APPEARANCE } from './appearance';

export function RiskItemCard({ item }: { item: RiskItem }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id, level, actions, residualScore, residualLevel } = item;
  const { tone } = LEVEL_APPEARANCE[level];
  const backgroundColor = usePalette().tones[tone].tint;

  const score = (
    <View style={[styles.score, { backgroundColor }]}>
      <Typography variant="subheading" tone={tone} maxFontSizeMultiplier={1.3}>
        {formatNumber(item.score)}
      </Typography>
    </View>
  );
  const badges = (
    <>
      <Badge tone={tone} label={t(`risks.levels.${level}`)} />
      {actions.length > 0 && <Badge tone="info" label={t('risks.items.actionCount', { count: actions.length })} />}
      {residualScore !== null && residualLevel !== null && (
        <Badge
          tone={LEVEL_APPEARANCE[residualLevel].tone}
          label={t('risks.items.residualScore', { score: formatNumber(residualScore) })}
        />
      )}
      <SyncBadge state={item.syncState} />
    </>
  );

  return (
    <RowGroup>
      <ListRow
        title={item.hazard}
        leading={score}
        badges={badges}
        onPress={() => navigation.push('RiskItemDetail', { id })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  score: {
    minWidth: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
