import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listAssignableMembers } from '@/models/members';
import type { Schemas } from '@/types/api';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** Offers only members with this unit in scope. */
  unitId?: string | null;
  roles?: Schemas['Role'][];
  isClearable?: boolean;
  onSelect?(userId: string): void;
}

export function MemberField<Values extends FieldValues>({
  unitId = null,
  roles,
  ...fieldProps
}: Props<Values>): ReactElement {
  const t = useTranslate();
  const members = useReplicaQuery(listAssignableMembers, unitId).data ?? [];
  const options = members
    .filter(({ role }) => roles?.includes(role) ?? true)
    .map(({ id, name, role }) => ({ value: id, label: name, description: t(`common.roles.${role}`) }));
  return <SelectField {...fieldProps} icon="person-outline" options={options} />;
}
