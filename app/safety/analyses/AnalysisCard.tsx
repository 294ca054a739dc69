import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import { ANALYSIS_SERIES, type WorkplaceAnalysis } from '@/models/workplaceAnalyses';
import { formatDay } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { NextDue } from '../shared/NextDue';
import { CardHeading } from '../shared/sections';

const KIND_ICONS = {
  water: 'water-outline',
  surface: 'hand-left-outline',
  air: 'cloud-outline',
  other: 'beaker-outline',
} as const;

const RESULT_APPEARANCE = {
  compliant: { tone: 'success', icon: 'checkmark-circle' },
  nonCompliant: { tone: 'danger', icon: 'alert-circle' },
  awaited: { tone: 'info', icon: 'hourglass-outline' },
} as const;

export function ResultBadge({ result }: Pick<WorkplaceAnalysis, 'result'>): ReactElement {
  const t = useTranslate();
  return <Badge {...RESULT_APPEARANCE[result]} label={t(`analyses.results.${result}`)} />;
}

export function AnalysisCard({ analysis, onPress }: { analysis: WorkplaceAnalysis; onPress?(): void }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const { kind, title, unitId, sampledAt } = analysis;
  return (
    <Card onPress={onPress}>
      <CardHeading
        icon={KIND_ICONS[kind]}
        title={title}
        subtitle={joinParts(t(`analyses.kinds.${kind}`), getUnitName(unitId), formatDay(sampledAt))}
      />
      <Row isWrapping>
        <ResultBadge result={analysis.result} />
        <SyncBadge state={analysis.syncState} />
        <NextDue series={ANALYSIS_SERIES} record={analysis} />
      </Row>
    </Card>
  );
}
