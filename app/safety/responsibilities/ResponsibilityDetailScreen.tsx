import type { ReactElement } from 'react';
import { PersonRow } from '@/components/PersonRow';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { buildResponsibilityDeletion, type Responsibility } from '@/models/responsibilities';
import type { ScreenProps } from '@/types/navigation';
import { FileSection, TextSection } from '../shared/sections';
import { DutyRow } from './DutyRow';

function ResponsibilityDetail({ responsibility }: { responsibility: Responsibility }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const person = useRecord('person', responsibility.personId).data;
  const canEdit = useCanEdit('responsibility:write', person);
  return (
    <DetailLayout
      title={t('responsibilities.detailTitle')}
      type="responsibility"
      record={responsibility}
      canEdit={canEdit}
      onEdit={() => navigation.navigate('ResponsibilityForm', { id: responsibility.id })}
      deletion={buildResponsibilityDeletion(responsibility)}
    >
      <RowGroup>
        <DutyRow responsibility={responsibility} />
        {person && <PersonRow person={person} />}
      </RowGroup>
      <TextSection title={t('responsibilities.fields.notes')} text={responsibility.notes} />
      <FileSection title={t('responsibilities.fields.letterUrl')} url={responsibility.letterUrl} />
    </DetailLayout>
  );
}

export function ResponsibilityDetailScreen({ route }: ScreenProps<'ResponsibilityDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="responsibility" id={route.params.id} title={t('responsibilities.detailTitle')}>
      {(responsibility) => <ResponsibilityDetail responsibility={responsibility} />}
    </RecordLoader>
  );
}
