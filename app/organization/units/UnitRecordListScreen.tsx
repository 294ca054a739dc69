import type { ReactElement } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppContext } from '@/hooks/useAppContext';
import { useRecordLinks } from '@/hooks/useContributions';
import { useUnitNames } from '@/hooks/useNames';
import { usePagedReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { getRecordTypeLabel } from '@/models/recordText';
import { listUnitRecords, type UnitRecord } from '@/models/units';
import type { ScreenProps } from '@/types/navigation';
import { formatDay } from '@/utils/format';
import { joinParts } from '@/utils/text';

export function UnitRecordListScreen({ navigation, route }: ScreenProps<'UnitRecordList'>): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const findRecordLink = useRecordLinks();
  const { unitId } = route.params;
  const types = useAppContext().features.flatMap(({ recordLinks = [] }) => recordLinks.map((link) => link.type));
  const records = usePagedReplicaQuery(listUnitRecords, { unitId, types });

  function renderRecord({ type, id, name, createdAt }: UnitRecord): ReactElement {
    const link = findRecordLink(type);
    const typeLabel = getRecordTypeLabel(type);
    return (
      <RowGroup>
        <ListRow
          icon={link?.icon}
          title={name || typeLabel}
          subtitle={joinParts(name && typeLabel, formatDay(createdAt))}
          onPress={() => link?.open(navigation, id)}
        />
      </RowGroup>
    );
  }

  return (
    <Screen title={t('organization.unit.records')} subtitle={getUnitName(unitId)}>
      <RecordList
        query={records}
        renderItem={renderRecord}
        empty={{
          icon: 'documents-outline',
          title: t('organization.unit.noRecordsTitle'),
          message: t('organization.unit.noRecordsMessage'),
        }}
      />
    </Screen>
  );
}
