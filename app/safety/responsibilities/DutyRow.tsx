import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { ListRow } from '@/components/ui/ListRow';
import { translateKey } from '@/locales/i18n';
import { getDutyName, type Responsibility } from '@/models/responsibilities';
import { formatDate } from '@/utils/format';
import { joinLines } from '@/utils/text';

const KIND_ICONS = {
  employeeRepresentative: 'chatbubbles-outline',
  safetyCommitteeMember: 'people-outline',
  employerRepresentative: 'briefcase-outline',
  supportStaff: 'help-buoy-outline',
  equipmentOfficer: 'glasses-outline',
  wasteOfficer: 'leaf-outline',
  other: 'id-card-outline',
} as const;

function describePeriod({ assignedAt, endedAt }: Responsibility): string | null {
  if (!endedAt) return assignedAt && translateKey('responsibilities.since', { date: formatDate(assignedAt) });
  return joinLines(
    assignedAt && translateKey('responsibilities.assignedOn', { date: formatDate(assignedAt) }),
    translateKey('responsibilities.endedOn', { date: formatDate(endedAt) }),
  );
}

export function DutyRow({
  responsibility,
  onPress,
}: {
  responsibility: Responsibility;
  onPress?(): void;
}): ReactElement {
  const { kind, syncState } = responsibility;
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      iconTone="neutral"
      title={getDutyName(responsibility)}
      subtitle={describePeriod(responsibility)}
      badges={syncState !== 'synced' && <SyncBadge state={syncState} />}
      onPress={onPress}
    />
  );
}
