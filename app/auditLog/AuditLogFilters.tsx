import { type ReactElement, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { FilterPills } from '@/components/ui/FilterPills';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/layout';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { getMemberNames } from '@/models/members';
import { getRecordTypeLabel } from '@/models/recordText';
import { REPLICA_HINTS } from '@/services/api/schemas';
import { formatDate } from '@/utils/format';
import { joinParts, toSortKey } from '@/utils/text';

const ACTIONS = ['create', 'update', 'delete'] as const;

export interface FilterValues {
  action: (typeof ACTIONS)[number] | 'all';
  actorId: string | null;
  recordType: string | null;
  lastDate: string | null;
}

function listRecordTypeOptions(): { value: string; label: string }[] {
  return Object.keys(REPLICA_HINTS)
    .map((value) => ({ value, label: getRecordTypeLabel(value) }))
    .sort((first, second) => (toSortKey(first.label) < toSortKey(second.label) ? -1 : 1));
}

export function AuditLogFilters({ control }: { control: Control<FilterValues> }): ReactElement {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const memberNames = useReplicaQuery(getMemberNames).data ?? {};
  const { value: action, onChange: setAction } = useController({ control, name: 'action' }).field;
  const { actorId, recordType, lastDate } = useWatch({ control });
  const summary = joinParts(
    actorId ? memberNames[actorId] : t('auditLog.filters.anyActor'),
    recordType ? getRecordTypeLabel(recordType) : t('auditLog.filters.anyRecordType'),
    lastDate ? formatDate(lastDate) : t('auditLog.filters.anyDate'),
  );

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Icon name="options-outline" tone="info" />}
          title={t('auditLog.filters.title')}
          subtitle={summary}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <View style={styles.fields}>
            <FieldRow>
              <SelectField
                control={control}
                name="actorId"
                label={t('auditLog.filters.actor')}
                placeholder={t('auditLog.filters.anyActor')}
                options={Object.entries(memberNames).map(([value, label]) => ({ value, label }))}
                isClearable
              />
              <SelectField
                control={control}
                name="recordType"
                label={t('auditLog.filters.recordType')}
                placeholder={t('auditLog.filters.anyRecordType')}
                options={listRecordTypeOptions()}
                isClearable
              />
              <DatePickerField
                control={control}
                name="lastDate"
                label={t('auditLog.filters.lastDate')}
                placeholder={t('auditLog.filters.anyDate')}
                isPastOnly
                isClearable
              />
            </FieldRow>
          </View>
        )}
      </RowGroup>
      <FilterPills
        value={action}
        onChange={setAction}
        options={[
          { value: 'all', label: t('common.all') },
          ...ACTIONS.map((value) => ({ value, label: t(`auditLog.commonEvents.${value}`) })),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ fields: { padding: SPACING.lg } });
