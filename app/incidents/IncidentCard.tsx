import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StoredImage } from '@/components/photos/StoredImage';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { Incident } from '@/models/incidents';
import { formatDayAndTime } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { INCIDENT_APPEARANCE } from './appearance';

export function IncidentCard({ incident }: { incident: Incident }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const [photoUrl] = incident.photoUrls;

  return (
    <Card onPress={() => navigation.navigate('IncidentDetail', { id: incident.id })}>
      <Row gap="md">
        <Fill style={styles.text}>
          <Row isWrapping>
            <Badge {...INCIDENT_APPEARANCE[incident.type]} label={t(`incidents.types.${incident.type}`)} />
            <SyncBadge state={incident.syncState} />
          </Row>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: 6 },
  thumbnail: { width: 72, height: 72, borderRadius: SPACING.sm },
});
