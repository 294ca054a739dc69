import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordLinks } from '@/hooks/useContributions';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { type ActionSource, findSourceName } from '@/models/actions';

/** Leads to the action's source. Hidden if the source is deleted or the member may not read it. */
export function ActionSourceRow({
  sourceType,
  sourceId,
}: Pick<ActionSource, 'sourceType' | 'sourceId'>): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const link = useRecordLinks()(sourceType);
  const name = useReplicaQuery(findSourceName, sourceId).data;
  if (!link || typeof name !== 'string') return null;

  const typeLabel = t(`actions.sources.${sourceType}`);
  return (
    <RowGroup>
      <ListRow
        icon={link.icon}
        title={name || typeLabel}
        subtitle={name ? typeLabel : t('actions.fields.sourceType')}
        onPress={() => link.open(navigation, sourceId)}
      />
    </RowGroup>
  );
}
