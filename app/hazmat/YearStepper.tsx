import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useTranslate } from '@/hooks/useTranslate';

// The API's bounds.
const MIN_YEAR = 2000;
const MAX_YEAR = 2100;

export function getCurrentYear(): number {
  return new Date().getFullYear();
}

export function YearStepper({ year, onChange }: { year: number; onChange(year: number): void }): ReactElement {
  const t = useTranslate();
  return (
    <Row style={styles.row}>
      <IconButton
        icon="chevron-back"
        tone="info"
        label={t('hazmat.previousYear')}
        onPress={() => onChange(Math.max(MIN_YEAR, year - 1))}
      />
      <Typography role="heading" variant="heading">
        {year}
      </Typography>
      <IconButton
        icon="chevron-forward"
        tone="info"
        label={t('hazmat.nextYear')}
        onPress={() => onChange(Math.min(MAX_YEAR, year + 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between', marginVertical: -SPACING.xs } });
