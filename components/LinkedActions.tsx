import type { ReactElement } from 'react';
import { useCanAddAction } from '@/hooks/useActionAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { type ActionSource, listSourceActions } from '@/models/actions';
import { ActionStatusBadge } from './actions/ActionStatusBadge';
import { DueBadge } from './DueBadge';
import { QueryFallback } from './screen/QueryFallback';
import { SyncBadge } from './SyncBadge';
import { Card } from './ui/Card';
import { ListRow } from './ui/ListRow';
import { RowGroup } from './ui/RowGroup';
import { SectionHeader } from './ui/SectionHeader';
import { Typography } from './ui/Typography';

interface Props {
  source: ActionSource;
  /** Prefills a new action. */
  description?: string;
  /** The records whose actions are listed. By default the source alone. */
  sourceIds?: string[];
}

/** The section of a detail screen that lists the record's actions and adds one. */
export function LinkedActions({ source, description, sourceIds = [source.sourceId] }: Props): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getMemberName = useMemberNames();
  const canAdd = useCanAddAction(source);
  const query = useReplicaQuery(listSourceActions, sourceIds);
  const actions = query.data;
  if (!actions) return <QueryFallback query={query} cardCount={1} />;
  if (actions.length === 0 && !canAdd) return null;

  return (
    <>
      <SectionHeader
        title={t('actions.title')}
        action={
          canAdd && {
            label: t('actions.add'),
            icon: 'add',
            onPress: () => navigation.navigate('ActionForm', { source, description }),
          }
        }
      />
      {actions.length === 0 && (
        <Card>
          <Typography tone="neutral">{t('actions.noLinkedActions')}</Typography>
        </Card>
      )}
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.id}
            title={action.description}
            subtitle={getMemberName(action.ownerUserId)}
            badges={
              <>
                <ActionStatusBadge status={action.status} />
                {!action.completedAt && <DueBadge dueAt={action.dueAt} />}
                <SyncBadge state={action.syncState} />
              </>
            }
            onPress={() => navigation.navigate('ActionDetail', { id: action.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
