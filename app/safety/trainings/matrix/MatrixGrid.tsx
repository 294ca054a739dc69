import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import type { MatrixRow } from '@/models/trainingMatrix';
import type { TrainingTopic } from '@/models/trainingTopics';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { STATE_APPEARANCE } from '../appearance';

const COLUMN_COUNT = 3;
const MAX_FONT_SCALE = 1.2;
const MISSING_APPEARANCE = { icon: 'alert-circle-outline', tone: 'warning' } as const;

interface ColumnProps {
  topics: TrainingTopic[];
  /** The index of the topic that the filter applies to. Its page of columns is shown. */
  selectedIndex: number;
}

function getPageIndex(topicIndex: number): number {
  return Math.floor(topicIndex / COLUMN_COUNT);
}

function listColumns({ topics, selectedIndex }: ColumnProps): TrainingTopic[] {
  return topics.filter((_topic, index) => getPageIndex(index) === getPageIndex(selectedIndex));
}

export function MatrixHeader({
  topics,
  selectedIndex,
  onSelect,
}: ColumnProps & { onSelect(index: number): void }): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const pageIndex = getPageIndex(selectedIndex);
  const pageCount = Math.ceil(topics.length / COLUMN_COUNT);
  const turnPage = (step: number): void => onSelect(((pageIndex + step + pageCount) % pageCount) * COLUMN_COUNT);

  return (
    <Row gap="xs" style={styles.header}>
      <Row style={styles.pager}>
        {pageCount > 1 && (
          <>
            <IconButton icon="chevron-back" label={t('trainings.matrix.previousTopics')} onPress={() => turnPage(-1)} />
            <Typography variant="badge" tone="neutral" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {`${pageIndex + 1}/${pageCount}`}
            </Typography>
            <IconButton icon="chevron-forward" label={t('trainings.matrix.nextTopics')} onPress={() => turnPage(1)} />
          </>
        )}
      </Row>
      <Row gap="xs" role="radiogroup" style={styles.columns}>
        {listColumns({ topics, selectedIndex }).map((topic) => {
          const isSelected = topic === topics[selectedIndex];
          return (
            <Touchable
              key={topic.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(topics.indexOf(topic))}
              style={[
                styles.cell,
                styles.columnHeader,
                { backgroundColor: isSelected ? palette.primary : palette.surface },
              ]}
            >
              <Typography
                variant="badge"
                numberOfLines={3}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[styles.cellText, isSelected && { color: palette.onPrimary }]}
              >
                {topic.name}
              </Typography>
            </Touchable>
          );
        })}
      </Row>
    </Row>
  );
}

export function MatrixRowCard({ row, ...columnProps }: ColumnProps & { row: MatrixRow }): ReactElement {
  const t = useTranslate();
  const { tones } = usePalette();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const openPersonFile = (): void => navigation.navigate('PersonFile', { id: row.id, tab: 'trainings.title' });

  function renderCell(topic: TrainingTopic): ReactElement {
    const cell = row.cells.find(({ topicId }) => topicId === topic.id);
    const state = cell?.state ?? 'never';
    const { icon, tone } = !cell && topic.isRequiredForAll ? MISSING_APPEARANCE : STATE_APPEARANCE[state];
    const validUntil = cell?.validUntil;
    return (
      <Touchable
        key={topic.id}
        aria-label={joinParts(
          row.fullName,
          topic.name,
          t(`trainings.matrix.views.${state}`),
          validUntil && formatDate(validUntil),
        )}
        onPress={cell ? () => navigation.navigate('AttendanceDetail', { id: cell.attendanceId }) : openPersonFile}
        style={[styles.cell, { backgroundColor: tones[tone].tint }]}
      >
        <Icon name={icon} tone={tone} size={18} />
        {validUntil ? (
          <Typography variant="badge" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.cellText}>
            {formatDate(validUntil, 'MMM ’YY')}
          </Typography>
        ) : null}
      </Touchable>
    );
  }

  return (
    <Card style={styles.row}>
      <Touchable onPress={openPersonFile} style={styles.person}>
        <Typography variant="label" numberOfLines={2}>
          {row.fullName}
        </Typography>
        <Typography variant="caption" tone="neutral" numberOfLines={1}>
          {getUnitName(row.unitId)}
        </Typography>
      </Touchable>
      {listColumns(columnProps).map(renderCell)}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: SPACING.xs },
  pager: { flex: 1, gap: 0, justifyContent: 'center' },
  columns: { alignItems: 'stretch' },
  columnHeader: { minHeight: 52 },
  row: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.xs, paddingLeft: SPACING.md },
  person: { flex: 1, justifyContent: 'center' },
  cell: {
    width: 66,
    minHeight: CONTROL_HEIGHT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderRadius: SPACING.sm,
  },
  cellText: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
});
