import type { ReactElement } from 'react';
import { LinkedActions } from '@/components/LinkedActions';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { RecordHistory } from '@/components/RecordHistory';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { SyncNotice } from '@/components/SyncNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useTranslate } from '@/hooks/useTranslate';
import { type Incident, isSgkNoticePending } from '@/models/incidents';
import type { ScreenProps } from '@/types/navigation';
import { IncidentBadges } from './IncidentBadges';
import { IncidentFacts, InjurySection, InvestigationSection } from './IncidentSections';
import { SgkNoticeCard } from './SgkNoticeCard';
import { useIncidentActions } from './useIncidentActions';

function IncidentDetail({ incident }: { incident: Incident }): ReactElement {
  const t = useTranslate();
  const { menuActions, nextStep, isBusy } = useIncidentActions(incident);
  const { id, unitId, photoUrls } = incident;

  return (
    <Screen title={t('incidents.detailTitle')} actions={menuActions} footer={<Button {...nextStep} isBusy={isBusy} />}>
      <ScreenContent>
        <SyncNotice state={incident.syncState} />
        <Card>
          <IncidentBadges incident={incident} />
          <Typography selectable variant="bodyMedium">
            {incident.description}
          </Typography>
          {photoUrls.length > 0 && <PhotoGrid urls={photoUrls} size={92} />}
        </Card>
        {isSgkNoticePending(incident) && <SgkNoticeCard incident={incident} />}
        <IncidentFacts incident={incident} />
        {incident.type === 'accident' && <InjurySection incident={incident} />}
        <InvestigationSection incident={incident} />
        <LinkedActions source={{ module: 'safety', sourceType: 'incident', sourceId: id, unitId }} />
        <RecordHistory type="incident" id={id} />
      </ScreenContent>
    </Screen>
  );
}

export function IncidentDetailScreen({ route }: ScreenProps<'IncidentDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="incident" id={route.params.id} title={t('incidents.detailTitle')}>
      {(incident) => <IncidentDetail incident={incident} />}
    </RecordLoader>
  );
}
