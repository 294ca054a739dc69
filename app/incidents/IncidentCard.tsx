import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DueBadge } from '@/components/DueBadge';
import { StoredImage } from '@/components/photos/StoredImage';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import { type Incident, isSgkNoticePending } from '@/models/incidents';
import { formatDayAndTime } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { IncidentBadges } from './IncidentBadges';

export function IncidentCard({ incident }: { incident: Incident }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const [photoUrl] = incident.photoUrls;

  return (
    <Card onPress={() => navigation.navigate('IncidentDetail', { id: incident.id })}>
      <Row gap="md">
        <Fill style={styles.text}>
          <IncidentBadges incident={incident} />
          <Typography variant="bodyStrong" numberOfLines={2}>
            {incident.description}
          </Typography>
          <Typography variant="caption" tone="neutral">
            {joinParts(getUnitName(incident.unitId), formatDayAndTime(incident.occurredAt))}
          </Typography>
        </Fill>
        {photoUrl && (
          <StoredImage url={photoUrl} label={t('common.photos.item', { number: 1 })} style={styles.thumbnail} />
        )}
      </Row>
      {isSgkNoticePending(incident) && (
        <Row>
          <Icon name="time-outline" size={16} tone="danger" />
          <Fill>
            <Typography variant="label" tone="danger">
              {t('incidents.sgk.pending')}
            </Typography>
          </Fill>
          {incident.sgkDueAt && <DueBadge dueAt={incident.sgkDueAt} warningDays={Infinity} />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: 6 },
  thumbnail: { width: 72, height: 72, borderRadius: SPACING.sm },
});
