import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { MODULE_MANIFESTS } from '@/config/modules';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import type { Firm } from '@/models/firms';
import { listConsultants } from '@/models/members';

export function FirmRow({ firm, onPress }: { firm: Firm; onPress?(): void }): ReactElement {
  const t = useTranslate();
  const consultants = useReplicaQuery(listConsultants, firm.id).data;
  const { name, kind, isLinked } = firm;
  return (
    <ListRow
      icon={MODULE_MANIFESTS[kind].icon}
      iconTone={isLinked ? 'info' : 'neutral'}
      title={name}
      subtitle={t(`firms.kinds.${kind}`)}
      badges={
        <>
          {isLinked ? (
            <Badge tone="success" icon="link" label={t('firms.linked')} />
          ) : (
            <Badge tone="warning" icon="unlink" label={t('firms.unlinked')} />
          )}
          {consultants && <Badge label={t('firms.consultantCount', { count: consultants.length })} />}
        </>
      }
      onPress={onPress}
    />
  );
}
