import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';
import { formatNumber } from '@/utils/format';
import { KeyFigure, NoDataCard } from './cards';

export function ActionSection({ actions }: { actions: Schemas['ActionInsights'] }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { closedCount, onTimeCount, medianDays } = actions;
  const bars = actions.ranges.map(({ minDays, maxDays, ids }) => {
    const label =
      maxDays === null
        ? t('insights.actions.openRange', { minDays })
        : t('insights.actions.range', { minDays, maxDays });
    const title = t('insights.actions.closedIn', { range: label });
    return {
      label,
      values: [ids.length],
      valueText: formatNumber(ids.length),
      onPress: ids.length > 0 ? () => navigation.navigate('ActionSelection', { title, ids }) : undefined,
    };
  });

  return (
    <>
      <SectionHeader title={t('insights.actions.title')} />
      {medianDays === null ? (
        <NoDataCard message={t('insights.actions.none')} />
      ) : (
        <Card>
          <Row gap="lg" style={styles.figures}>
            <KeyFigure value={formatNumber(medianDays)} label={t('insights.actions.medianDays')} />
            <KeyFigure
              value={`${formatNumber(onTimeCount)} / ${formatNumber(closedCount)}`}
              label={t('insights.actions.onTime')}
            />
          </Row>
          <BarChart bars={bars} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start', marginBottom: SPACING.sm } });
