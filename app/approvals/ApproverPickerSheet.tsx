import type { ReactElement } from 'react';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { useTranslate } from '@/hooks/useTranslate';
import type { Member } from '@/models/members';

interface Props {
  isVisible: boolean;
  members: Member[];
  onSelect(userId: string): void;
  onClose(): void;
}

export function ApproverPickerSheet({ members, ...sheetProps }: Props): ReactElement {
  const t = useTranslate();
  const options = members.map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: t(`common.roles.${role}`),
  }));
  return <PickerSheet {...sheetProps} title={t('approvals.chooseApprover')} options={options} selectedValues={[]} />;
}
