import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { FilterPills } from '@/components/ui/FilterPills';
import { SPACING } from '@/constants/layout';
import { useTranslate } from '@/hooks/useTranslate';
import { type Stage, type StageCounts, STAGES } from '@/models/applications';
import { PipelineColumn } from './PipelineColumn';
import { useApplicationActions } from './useApplicationActions';

const MAX_COLUMN_WIDTH = 360;
// The margin, the gap and the visible edge of the next column.
const COLUMN_INSET = 72;

export interface PipelineBoardHandle {
  showStage(stage: Stage): void;
}

interface Props {
  postingId: string;
  counts: StageCounts;
  ref: Ref<PipelineBoardHandle>;
}

/** Opens on the first stage that has an application. */
export function PipelineBoard({ postingId, counts, ref }: Props): ReactElement {
  const t = useTranslate();
  const { listActions, sheets } = useApplicationActions();
  const scrollView = useRef<ScrollView>(null);
  const [visibleStage, setVisibleStage] = useState(STAGES.find((stage) => counts[stage] > 0) ?? 'applied');
  const windowWidth = useWindowDimensions().width;
  const columnWidth = Math.min(windowWidth - COLUMN_INSET, MAX_COLUMN_WIDTH);
  const snapInterval = columnWidth + SPACING.lg;

  function scrollToStage(stage: Stage, { animated }: { animated: boolean }): void {
    scrollView.current?.scrollTo({ x: STAGES.indexOf(stage) * snapInterval, animated });
  }

  useImperativeHandle(ref, () => ({ showStage: (stage) => scrollToStage(stage, { animated: false }) }));

  return (
    <>
      <View style={styles.pills}>
        <FilterPills
          value={visibleStage}
          onChange={(stage) => scrollToStage(stage, { animated: true })}
          options={STAGES.map((stage) => ({
            value: stage,
            label: t(`hr.applications.stages.${stage}`),
            count: counts[stage],
          }))}
        />
      </View>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={snapInterval}
        decelerationRate="fast"
        disableIntervalMomentum
        scrollEventThrottle={16}
        onContentSizeChange={() => scrollToStage(visibleStage, { animated: false })}
        onScroll={({ nativeEvent }) =>
          setVisibleStage(STAGES[Math.round(nativeEvent.contentOffset.x / snapInterval)] ?? visibleStage)
        }
        // The right padding lets the last column reach its snap position.
        contentContainerStyle={[styles.columns, { paddingRight: windowWidth - columnWidth - SPACING.lg }]}
      >
        {STAGES.map((stage) => (
          <PipelineColumn
            key={stage}
            postingId={postingId}
            stage={stage}
            count={counts[stage]}
            width={columnWidth}
            listActions={listActions}
          />
        ))}
      </ScrollView>
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  pills: { padding: SPACING.lg, paddingBottom: SPACING.md },
  columns: { gap: SPACING.lg, paddingLeft: SPACING.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
});
