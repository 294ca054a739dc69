import { type ReactElement, useState } from 'react';
import { BarChart } from '@/components/charts/BarChart';
import { OfflineNotice } from '@/components/OfflineNotice';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Fill, Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { CHART_FILLS } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWorkbookExport } from '@/hooks/useWorkbookExport';
import type { Schemas } from '@/types/api';
import { TRANSPORT_MODES } from '@/utils/adr';
import { formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { ClassDiamond } from './adr/ClassDiamond';
import { getClassName } from './adr/goodsText';
import { getCurrentYear, YearStepper } from './YearStepper';

const KILOGRAMS_PER_TONNE = 1000;
const DIAMOND_SIZE = 44;

function formatTonnes(kilograms: number): string {
  return `${formatNumber(kilograms / KILOGRAMS_PER_TONNE, 3)} t`;
}

function TonnageOverview({ summary }: { summary: Schemas['TransportSummary'] }): ReactElement {
  const t = useTranslate();
  const colors = { packages: usePalette().primary, tank: CHART_FILLS.warning, bulk: CHART_FILLS.success };
  const totalKg = summary.classes.reduce((sum, row) => sum + row.totalKg, 0);
  const bars = summary.classes.map((row) => ({
    label: row.adrClass ? joinParts(row.adrClass, getClassName(row.adrClass)) : t('hazmat.summary.unclassified'),
    leading: row.adrClass ? (
      <ClassDiamond adrClass={row.adrClass} size={DIAMOND_SIZE} />
    ) : (
      <IconTile icon="help" tone="neutral" size={DIAMOND_SIZE} />
    ),
    values: TRANSPORT_MODES.map((mode) => row[`${mode}Kg`]),
    valueText: formatTonnes(row.totalKg),
    caption: joinParts(
      ...TRANSPORT_MODES.map(
        (mode) => row[`${mode}Kg`] > 0 && `${t(`declarations.modes.${mode}`)} ${formatTonnes(row[`${mode}Kg`])}`,
      ),
    ),
  }));

  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon="bus-outline" size={52} />
          <Fill>
            <Typography variant="display">{formatTonnes(totalKg)}</Typography>
            <Typography tone="neutral">
              {t('hazmat.summary.declaredCount', { count: summary.declaredCount })}
            </Typography>
          </Fill>
        </Row>
      </Card>
      <SectionHeader title={t('hazmat.summary.byClass')} />
      <Card>
        <BarChart
          bars={bars}
          series={TRANSPORT_MODES.map((mode) => ({ label: t(`declarations.modes.${mode}`), color: colors[mode] }))}
        />
      </Card>
    </>
  );
}

export function TransportSummaryScreen(): ReactElement {
  const t = useTranslate();
  const { orgId } = useMembership();
  const [year, setYear] = useState(getCurrentYear);
  const path = `/transport-summaries/${year}`;
  const query = useServerQuery<Schemas['TransportSummary']>(`/organizations/${orgId}${path}`);
  const workbookExport = useWorkbookExport();
  const summary = query.data;
  const hasTonnage = summary !== undefined && summary.declaredCount > 0;

  const exportButton = hasTonnage && (
    <Button
      label={t('hazmat.summary.export')}
      icon="download-outline"
      variant="secondary"
      isBusy={workbookExport.isRunning}
      onPress={() => workbookExport.run({ path: `${path}/export`, name: `${t('hazmat.summary.title')} ${year}` })}
    />
  );

  return (
    <Screen title={t('hazmat.summary.title')} footer={exportButton}>
      <ScreenContent>
        <YearStepper year={year} onChange={setYear} />
        {summary ? <OfflineNotice behavior="cachedRead" /> : <QueryFallback query={query} />}
        {hasTonnage && <TonnageOverview summary={summary} />}
        {summary?.declaredCount === 0 && (
          <EmptyState
            icon="bar-chart-outline"
            title={t('hazmat.summary.emptyTitle', { year })}
            message={t('hazmat.summary.emptyMessage')}
          />
        )}
        {summary && summary.undeclaredCount > 0 && (
          <Banner tone="neutral" message={t('hazmat.summary.undeclaredCount', { count: summary.undeclaredCount })} />
        )}
      </ScreenContent>
    </Screen>
  );
}
