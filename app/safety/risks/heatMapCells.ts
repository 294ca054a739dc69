import { translateKey } from '@/locales/i18n';
import { type GridPosition, type HeatMapCell, isSamePosition } from '@/models/riskItems';
import { calculateRating, type RiskScale } from '@/models/riskScales';
import { LEVEL_APPEARANCE } from './appearance';
import type { GridCell } from './RiskGrid';

/** An empty cell has the tone of its position, or none in Fine-Kinney, where the level also depends on frequency. */
export function describeHeatMapCell(scale: RiskScale, cells: HeatMapCell[], position: GridPosition): GridCell {
  const cell = cells.find((candidate) => isSamePosition(candidate, position));
  const level = cell?.level ?? calculateRating(scale, position)?.level;
  return {
    tone: level ? LEVEL_APPEARANCE[level].tone : 'neutral',
    value: cell?.count,
    description: translateKey('risks.items.count', { count: cell?.count ?? 0 }),
  };
}
