import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBadge } from '@/components/SyncBadge';
import { ActionMenu } from '@/components/ui/ActionMenu';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { type ApplicationDetails, isApplicationLocked } from '@/models/applications';
import { formatDayAndTime } from '@/utils/format';
import { CvBadge, OfferStatusBadge } from '../badges';

function ProgressBadge({ application }: { application: ApplicationDetails }): ReactElement | null {
  const t = useTranslate();
  const { stage, interviewAt, pendingRequest } = application;
  const [latestOffer] = application.offers;

  if (pendingRequest?.kind === 'hire') return <Badge label={t('hr.hire.pending')} tone="warning" />;
  if (stage === 'offer')
    return latestOffer ? (
      <OfferStatusBadge status={latestOffer.status} />
    ) : (
      <Badge label={t('hr.offers.none')} tone="warning" />
    );
  if (stage !== 'interview') return null;
  return interviewAt ? (
    <Badge label={formatDayAndTime(interviewAt)} icon="calendar-outline" tone="info" />
  ) : (
    <Badge label={t('hr.interviews.notScheduled')} tone="warning" />
  );
}

interface Props {
  application: ApplicationDetails;
  subtitle: string;
  actions: (SheetAction | false)[];
}

export function ApplicationCard({ application, subtitle, actions }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { id, candidate, posting, stage, rejectionReason, syncState } = application;
  const canChange = useCanEdit('recruitment:manage', posting) && !isApplicationLocked(application);
  const hasBadges = stage === 'interview' || stage === 'offer' || candidate.cvUrl !== null || syncState !== 'synced';

  return (
    <View>
      <Card onPress={() => navigation.navigate('ApplicationDetail', { id })} style={styles.card}>
        <Row gap="md" style={styles.heading}>
          <Avatar name={candidate.fullName} />
          <Fill>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {candidate.fullName}
            </Typography>
            <Typography variant="caption" tone="neutral">
              {subtitle}
            </Typography>
          </Fill>
        </Row>
        {rejectionReason ? (
          <Typography variant="caption" numberOfLines={2}>
            {rejectionReason}
          </Typography>
        ) : null}
        {hasBadges && (
          <Row isWrapping gap="xs">
            <ProgressBadge application={application} />
            {candidate.cvUrl && <CvBadge />}
            <SyncBadge state={syncState} />
          </Row>
        )}
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      {canChange && (
        <View style={styles.menu}>
          <ActionMenu title={candidate.fullName} actions={actions} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  heading: { paddingRight: CONTROL_HEIGHT.touchTarget - SPACING.md },
  menu: { position: 'absolute', top: 10, right: 0 },
});
