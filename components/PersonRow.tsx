import type { ReactElement, ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/models/people';
import { joinParts } from '@/utils/text';

interface Props {
  person: Person;
  trailing?: ReactNode;
  badges?: ReactNode;
}

/** A row that opens the person's file. */
export function PersonRow({ person, ...rowProps }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const hasLeft = person.status === 'terminated';
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={person.fullName} tone={hasLeft ? 'neutral' : 'info'} />}
      title={person.fullName}
      subtitle={hasLeft ? t('responsibilities.hasLeft') : joinParts(person.jobTitle, getUnitName(person.unitId))}
      subtitleTone={hasLeft ? 'warning' : 'neutral'}
      onPress={() => navigation.navigate('PersonFile', { id: person.id })}
    />
  );
}
