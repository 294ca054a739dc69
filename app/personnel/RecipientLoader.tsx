import { Fragment, type ReactElement } from 'react';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listPeopleByIds } from '@/models/people';

export interface Recipients {
  personIds: string[];
  /** Says how many people were left out, if any. */
  hint?: string;
}

interface Props {
  personIds: string[];
  title: string;
  children(recipients: Recipients): ReactElement;
}

/** Reduces the `personIds` of a refused command to the people in the replica, since the picker cannot deselect others. */
export function RecipientLoader({ personIds, title, children }: Props): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(listPeopleByIds, personIds);
  if (!query.data) return <FallbackScreen title={title} leading="close" query={query} />;

  const foundIds = new Set(query.data.map((person) => person.id));
  const missingCount = personIds.length - foundIds.size;
  const recipients = {
    personIds: personIds.filter((id) => foundIds.has(id)),
    hint: missingCount > 0 ? t('people.missingRecipients', { count: missingCount }) : undefined,
  };
  // The key restarts the form if a person's removal is pulled after it opened.
  return <Fragment key={missingCount}>{children(recipients)}</Fragment>;
}
