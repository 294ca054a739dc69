import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { PersonFitness } from '@/models/examinations';
import { joinParts } from '@/utils/text';
import { NextExaminationBadge } from './NextExaminationBadge';
import { RestrictionsRow } from './RestrictionsRow';
import { ResultBadge } from './ResultBadge';

export function FitnessCard({ person }: { person: PersonFitness }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const { id, fullName, examination } = person;

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={fullName} size={44} />}
        title={fullName}
        subtitle={joinParts(person.jobTitle, getUnitName(person.unitId))}
        badges={
          examination ? (
            <>
              <ResultBadge result={examination.result} />
              <NextExaminationBadge nextDueAt={examination.nextDueAt} />
              <SyncBadge state={examination.syncState} />
            </>
          ) : (
            <Badge tone="danger" label={t('health.neverExamined')} />
          )
        }
        onPress={() => navigation.navigate('PersonFile', { id, tab: 'health.tab' })}
      />
      {examination?.restrictions ? <RestrictionsRow text={examination.restrictions} /> : null}
    </RowGroup>
  );
}
