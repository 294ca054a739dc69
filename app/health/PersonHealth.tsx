import type { ReactElement } from 'react';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { SyncBadge } from '@/components/SyncBadge';
import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { type Examination, listExaminations } from '@/models/examinations';
import { formatDate } from '@/utils/format';
import { NextExaminationBadge } from './NextExaminationBadge';
import { MedicalNotesSection } from './notes/MedicalNotesSection';
import { RestrictionsRow } from './RestrictionsRow';
import { RESULT_APPEARANCE, ResultBadge } from './ResultBadge';

function CurrentFitness({ examination, hasLeft }: { examination: Examination; hasLeft: boolean }): ReactElement {
  const t = useTranslate();
  const { result, examinedAt, restrictions, nextDueAt } = examination;
  const { icon, tone } = RESULT_APPEARANCE[result];
  return (
    <RowGroup>
      <ListRow
        icon={icon}
        iconTone={tone}
        title={t(`health.results.${result}`)}
        subtitle={t('health.examinedOn', { date: formatDate(examinedAt) })}
      />
      {restrictions ? <RestrictionsRow text={restrictions} /> : null}
      {!hasLeft && (
        <FactRow label={t('health.fields.nextDueAt')} value={<NextExaminationBadge nextDueAt={nextDueAt} />} />
      )}
    </RowGroup>
  );
}

export function PersonHealth({ personId }: { personId: string }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const person = useRecord('person', personId).data;
  const query = useReplicaQuery(listExaminations, [personId]);
  const addAction: ButtonAction | false = useCanEdit('examination:write', person) && {
    label: t('health.add'),
    icon: 'add',
    onPress: () => navigation.navigate('ExaminationForm', { personId }),
  };
  if (!query.data) return <QueryFallback query={query} cardCount={2} />;
  const [newest] = query.data;

  return (
    <>
      {newest ? (
        <>
          <CurrentFitness examination={newest} hasLeft={person?.status === 'terminated'} />
          <SectionHeader title={t('health.examinations')} action={addAction} />
        </>
      ) : (
        <EmptyState
          icon="medkit-outline"
          title={t('health.neverExamined')}
          message={t('health.neverExaminedMessage')}
          action={addAction}
        />
      )}
      <RowGroup>
        {query.data.map(({ id, kind, examinedAt, result, syncState }) => (
          <ListRow
            key={id}
            title={t(`health.kinds.${kind}`)}
            subtitle={formatDate(examinedAt)}
            badges={
              <>
                <ResultBadge result={result} />
                <SyncBadge state={syncState} />
              </>
            }
            onPress={() => navigation.navigate('ExaminationDetail', { id })}
          />
        ))}
      </RowGroup>
      <MedicalNotesSection personId={personId} />
    </>
  );
}
