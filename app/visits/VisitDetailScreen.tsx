import type { ReactElement } from 'react';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { formatContractKind } from '@/models/contracts';
import { buildVisitDeletion, type Visit } from '@/models/visits';
import type { ScreenProps } from '@/types/navigation';
import { formatCoordinates } from '@/utils/format';
import { RecommendationCard } from './RecommendationCard';
import { VisitCard } from './VisitCard';

function VisitDetail({ visit }: { visit: Visit }): ReactElement {
  const { id, module, recommendations, photoUrls } = visit;
  const t = useTranslate();
  const navigation = useAppNavigation();
  const firm = useRecord('firm', visit.firmId).data;
  const contract = useRecord('contract', visit.contractId).data;
  const canEdit = useCanEdit(`${module}Visit:write`, visit);
  const coordinates = formatCoordinates(visit);

  return (
    <DetailLayout
      title={t('visits.detailTitle')}
      type="visit"
      record={visit}
      canEdit={canEdit}
      onEdit={() => navigation.navigate('VisitForm', { id })}
      deletion={buildVisitDeletion(visit)}
    >
      <VisitCard visit={visit} />
      <RowGroup>
        <ListRow
          icon="briefcase-outline"
          title={visit.firmId ? (firm?.name ?? '') : t('visits.inHouse')}
          subtitle={contract && t('visits.underContract', { kind: formatContractKind(contract.kind) })}
          onPress={contract ? () => navigation.navigate('ContractDetail', { id: contract.id }) : undefined}
        />
        {coordinates && <ListRow icon="location-outline" title={t('common.location.title')} subtitle={coordinates} />}
      </RowGroup>
      {recommendations.length > 0 && <SectionHeader title={t('visits.fields.recommendations')} />}
      {recommendations.map((recommendation) => (
        <RecommendationCard key={recommendation.id} visit={visit} recommendation={recommendation} />
      ))}
      {photoUrls.length > 0 && <SectionHeader title={t('common.photos.title')} />}
      <PhotoGrid urls={photoUrls} size={104} />
    </DetailLayout>
  );
}

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="visit" id={route.params.id} title={t('visits.detailTitle')}>
      {(visit) => <VisitDetail visit={visit} />}
    </RecordLoader>
  );
}
