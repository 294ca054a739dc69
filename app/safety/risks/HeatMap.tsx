import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import type { RiskAnalysisDetail } from '@/models/riskAnalyses';
import { countRiskItems, type HeatMapSelection, isSamePosition, listHeatMapCells } from '@/models/riskItems';
import type { RiskStage } from '@/models/riskScales';
import { describeHeatMapCell } from './heatMapCells';
import { RiskGrid } from './RiskGrid';

const STAGES: RiskStage[] = ['initial', 'residual'];

interface Props {
  analysis: RiskAnalysisDetail;
  selection: HeatMapSelection;
  onChange(selection: HeatMapSelection): void;
}

/** The number of hazards per cell. Selecting a cell filters the list below. */
export function HeatMap({ analysis: { id, scale }, selection: { stage, position }, onChange }: Props): ReactElement {
  const t = useTranslate();
  const cells = useReplicaQuery(listHeatMapCells, id, stage).data ?? [];
  const counts = useReplicaQuery(countRiskItems, id).data;
  const hasStageChoice = stage === 'residual' || Boolean(counts?.withResidual);

  return (
    <Card>
      <SectionHeader
        title={t('risks.heatMap.title')}
        note={position ? undefined : counts && t('risks.items.count', { count: counts.all })}
        action={
          position !== null && { label: t('risks.heatMap.showAll'), onPress: () => onChange({ stage, position: null }) }
        }
      />
      {hasStageChoice && (
        <SegmentedControl
          options={STAGES.map((value) => ({ value, label: t(`risks.heatMap.${value}`) }))}
          value={stage}
          onChange={(value) => onChange({ stage: value, position: null })}
        />
      )}
      <RiskGrid
        label={t('risks.heatMap.title')}
        scale={scale}
        selected={position}
        getCell={(cellPosition) => describeHeatMapCell(scale, cells, cellPosition)}
        onSelect={(tapped) => onChange({ stage, position: isSamePosition(tapped, position) ? null : tapped })}
      />
    </Card>
  );
}
