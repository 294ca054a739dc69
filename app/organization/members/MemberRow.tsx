import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useUnitNames } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import type { Member } from '@/models/members';
import { joinParts, truncateText } from '@/utils/text';

const MAX_SCOPE_TEXT_LENGTH = 50;

function AccessBadge({ member }: { member: Member }): ReactElement {
  const t = useTranslate();
  if (member.hasAccess) return <Badge tone="warning" icon="mail-outline" label={t('members.statuses.invited')} />;
  const label = t(member.status === 'disabled' ? 'members.statuses.disabled' : 'members.firmUnlinked');
  return <Badge icon="lock-closed-outline" label={label} />;
}

export function MemberRow({ member, onPress }: { member: Member; onPress?(): void }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const firm = useRecord('firm', member.firmId).data;
  const { name, role, status, hasAccess, unitScope } = member;
  const scopeText = truncateText(unitScope.map(getUnitName).join(', '), MAX_SCOPE_TEXT_LENGTH);
  return (
    <ListRow
      leading={<Avatar name={name} tone={hasAccess ? 'info' : 'neutral'} />}
      title={name}
      subtitle={joinParts(t(`common.roles.${role}`), firm?.name, scopeText)}
      badges={(!hasAccess || status === 'invited') && <AccessBadge member={member} />}
      onPress={onPress}
    />
  );
}
