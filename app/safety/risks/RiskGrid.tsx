import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { type GridPosition, isSamePosition } from '@/models/riskItems';
import type { RiskScale } from '@/models/riskScales';
import { formatNumber } from '@/utils/format';

const CELL_GAP = SPACING.xs;
const MAX_FONT_SCALE = 1.3;

export interface GridCell {
  tone: Tone;
  /** A cell without a value is disabled. */
  value: number | undefined;
  /** Follows the position in the accessible name. */
  description: string;
}

interface Props {
  label: string;
  scale: RiskScale;
  selected: GridPosition | null;
  getCell(position: GridPosition): GridCell;
  onSelect(position: GridPosition): void;
}

function AxisText({ children }: { children: string }): ReactElement {
  return (
    <Typography variant="caption" tone="neutral" maxFontSizeMultiplier={1.1} numberOfLines={1} style={styles.axisText}>
      {children}
    </Typography>
  );
}

/** Likelihood by severity, with the highest risk at the top right. */
export function RiskGrid({ label, scale, selected, getCell, onSelect }: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const tick = { width: scale.likelihood.every(Number.isInteger) ? 12 : 24 };

  function renderCell(position: GridPosition): ReactElement {
    const { tone, value, description } = getCell(position);
    const { text, tint } = palette.tones[tone];
    const isSelected = isSamePosition(position, selected);
    const factors = { likelihood: formatNumber(position.likelihood), severity: position.severity };
    return (
      <Touchable
        key={position.severity}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${t('risks.items.factors.matrix', factors)}: ${description}`}
        disabled={value === undefined}
        hitSlop={CELL_GAP / 2}
        onPress={() => onSelect(position)}
        style={[
          styles.cell,
          { backgroundColor: isSelected ? text : tint, outlineColor: palette.text },
          isSelected && styles.selectedCell,
          value === undefined && styles.emptyCell,
        ]}
      >
        <Typography
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ color: isSelected ? palette.surface : text }}
        >
          {value}
        </Typography>
      </Touchable>
    );
  }

  return (
    <Row gap="xs">
      <View aria-hidden style={styles.verticalAxis}>
        <View style={styles.rotated}>
          <AxisText>{t('risks.itemFields.likelihood')}</AxisText>
        </View>
      </View>
      <Fill role="radiogroup" aria-label={label} style={styles.rows}>
        {[...scale.likelihood].reverse().map((likelihood) => (
          <Row key={likelihood} gap="xs">
            <View aria-hidden style={tick}>
              <AxisText>{formatNumber(likelihood)}</AxisText>
            </View>
            {scale.severity.map((severity) => renderCell({ likelihood, severity }))}
          </Row>
        ))}
        <View aria-hidden style={{ marginLeft: tick.width + CELL_GAP }}>
          <Row gap="xs">
            {scale.severity.map((severity) => (
              <Fill key={severity}>
                <AxisText>{formatNumber(severity)}</AxisText>
              </Fill>
            ))}
          </Row>
          <AxisText>{t('risks.itemFields.severity')}</AxisText>
        </View>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  rows: { gap: CELL_GAP },
  cell: {
    flex: 1,
    height: CONTROL_HEIGHT.touchTarget - CELL_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.sm,
  },
  selectedCell: { outlineWidth: 2, outlineOffset: 1, outlineStyle: 'solid' },
  emptyCell: { opacity: 0.5 },
  verticalAxis: { width: 18, alignItems: 'center', marginBottom: 40 },
  rotated: { width: 160, transform: [{ rotate: '-90deg' }], pointerEvents: 'none' },
  axisText: { textAlign: 'center' },
});
