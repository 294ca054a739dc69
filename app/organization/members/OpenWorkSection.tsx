import type { ReactElement } from 'react';
import { DueBadge } from '@/components/DueBadge';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordLinks } from '@/hooks/useContributions';
import { useTranslate } from '@/hooks/useTranslate';
import type { WorkItem } from '@/models/members';

const MAX_ROW_COUNT = 10;

interface Props {
  items: WorkItem[];
  hasAccess: boolean;
}

export function OpenWorkSection({ items, hasAccess }: Props): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const findRecordLink = useRecordLinks();
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('members.openWork.title')} note={t('common.itemCount', { count: items.length })} />
      {!hasAccess && <Banner tone="warning" message={t('members.openWork.warning', { count: items.length })} />}
      <RowGroup>
        {items.slice(0, MAX_ROW_COUNT).map(({ type, id, title, dueAt }) => (
          <ListRow
            key={id}
            icon={findRecordLink(type)?.icon}
            title={title}
            badges={<DueBadge dueAt={dueAt} />}
            onPress={() => findRecordLink(type)?.open(navigation, id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
