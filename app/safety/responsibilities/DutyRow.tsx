import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslate } from '@/hooks/useTranslate';
import { getDutyName, type Responsibility } from '@/models/responsibilities';
import { formatDate } from '@/utils/format';

const KIND_ICONS = {
  employeeRepresentative: 'chatbubbles-outline',
  safetyCommitteeMember: 'people-outline',
  employerRepresentative: 'briefcase-outline',
  supportStaff: 'help-buoy-outline',
  equipmentOfficer: 'glasses-outline',
  wasteOfficer: 'leaf-outline',
  other: 'id-card-outline',
} as const;

export function DutyRow({
  responsibility,
  onPress,
}: {
  responsibility: Responsibility;
  onPress?(): void;
}): ReactElement {
  const t = useTranslate();
  const { kind, assignedAt, syncState } = responsibility;
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      iconTone="neutral"
      title={getDutyName(responsibility)}
      subtitle={assignedAt && t('responsibilities.since', { date: formatDate(assignedAt) })}
      badges={syncState !== 'synced' && <SyncBadge state={syncState} />}
      onPress={onPress}
    />
  );
}
