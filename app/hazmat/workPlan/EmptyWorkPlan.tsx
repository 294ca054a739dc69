import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/layout';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildWorkPlanItemSave, listWorkPlanItems } from '@/models/workPlanItems';
import type { Schemas } from '@/types/api';
import { createId } from '@/utils/ids';

// One per month, from January.
const STARTER_ITEM_KEYS = [
  'inventory',
  'annualReport',
  'awarenessTraining',
  'storageAudit',
  'vehicleAudit',
  'safetyDataSheets',
  'loadingAudit',
  'packaging',
  'emergencyDrill',
  'driverDocuments',
  'securityPlan',
  'nextPlan',
] as const;

/** Offers the starter plan, and a copy of the previous year if it has items. */
export function EmptyWorkPlan({ year }: { year: number }): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const canWrite = usePermission('workPlanItem:write');
  const defaultUnitId = useDefaultUnitId();
  const previousItems = useReplicaQuery(listWorkPlanItems, year - 1).data ?? [];
  const starterItems = STARTER_ITEM_KEYS.map((key, index) => ({
    title: t(`workPlan.starterItems.${key}`),
    month: index + 1,
  }));

  const creation = useOperation((templates: Omit<Schemas['WorkPlanItemFields'], 'year'>[]) => {
    const requests = templates.map(({ title, month, notes = null, unitId }) =>
      buildWorkPlanItemSave(
        { id: createId(), existing: null },
        { title, year, month, notes, unitId: unitId ?? defaultUnitId },
      ),
    );
    return Promise.all(requests.map((request) => queueWrite(request)));
  }, t('common.saved'));

  return (
    <View style={styles.container}>
      <EmptyState
        icon="calendar-outline"
        title={t('workPlan.emptyTitle', { year })}
        message={t(canWrite ? 'workPlan.emptyMessage' : 'workPlan.emptyReadOnlyMessage')}
      />
      <View style={styles.buttons}>
        {canWrite && (
          <Button
            label={t('workPlan.useStarter')}
            icon="sparkles-outline"
            isDisabled={creation.isRunning}
            onPress={() => creation.run(starterItems)}
          />
        )}
        {canWrite && previousItems.length > 0 && (
          <Button
            label={t('workPlan.copyYear', { year: year - 1 })}
            icon="copy-outline"
            variant="secondary"
            isDisabled={creation.isRunning}
            onPress={() => creation.run(previousItems)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: 'auto' },
  buttons: { alignSelf: 'center', gap: SPACING.md, marginTop: -SPACING.xl },
});
