import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';
import { countDaysUntil } from '@/utils/dates';
import { formatNumber } from '@/utils/format';
import { KeyFigure } from './cards';

/** The phone counts the days, so that a cached response stays right. */
export function LastAccidentCard({
  accident,
}: {
  accident: Schemas['IncidentInsights']['lastAccident'];
}): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  if (!accident) return <Banner tone="success" icon="shield-checkmark-outline" message={t('insights.noAccident')} />;
  const count = Math.max(0, -countDaysUntil(accident.date));

  return (
    <Card onPress={() => navigation.navigate('IncidentDetail', { id: accident.id })}>
      <Row gap="md">
        <IconTile icon="calendar-outline" size={48} />
        <KeyFigure value={formatNumber(count)} label={t('insights.daysSinceAccident', { count })} />
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}
