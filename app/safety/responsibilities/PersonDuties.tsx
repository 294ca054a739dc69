import type { ReactElement } from 'react';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listResponsibilities } from '@/models/responsibilities';
import { DutyRow } from './DutyRow';

export function PersonDuties({ personId }: { personId: string }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const hasLeft = useRecord('person', personId).data?.status === 'terminated';
  const canAssign = usePermission('responsibility:write') && !hasLeft;
  const query = useReplicaQuery(listResponsibilities, [personId]);
  if (!query.data) return <QueryFallback query={query} cardCount={1} />;

  return (
    <>
      <SectionHeader
        title={t('responsibilities.title')}
        action={
          canAssign && {
            label: t('responsibilities.add'),
            icon: 'add',
            onPress: () => navigation.navigate('ResponsibilityForm', { personId }),
          }
        }
      />
      {query.data.length === 0 && (
        <Card>
          <Typography tone="neutral">{t('responsibilities.noDuties')}</Typography>
        </Card>
      )}
      <RowGroup>
        {query.data.map((responsibility) => (
          <DutyRow
            key={responsibility.id}
            responsibility={responsibility}
            onPress={() => navigation.navigate('ResponsibilityDetail', { id: responsibility.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
