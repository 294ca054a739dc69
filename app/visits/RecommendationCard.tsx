import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionStatusBadge } from '@/components/actions/ActionStatusBadge';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useCanAddAction } from '@/hooks/useActionAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import type { Visit } from '@/models/visits';
import type { Schemas } from '@/types/api';
import { formatDay } from '@/utils/format';
import { joinParts } from '@/utils/text';

interface Props {
  visit: Visit;
  recommendation: Schemas['Recommendation'];
}

/** A recommendation with the state of its action, or the button that creates one. */
export function RecommendationCard({ visit, recommendation: { id, text } }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getMemberName = useMemberNames();
  const canAddAction = useCanAddAction(visit);
  const action = useRecord('action', visit.actionIds[id]).data;

  return (
    <Card onPress={action ? () => navigation.navigate('ActionDetail', { id: action.id }) : undefined}>
      <Typography variant="bodyMedium">{text}</Typography>
      {action && (
        <Row>
          <Fill>
            <Typography variant="caption" tone="neutral">
              {joinParts(t('visits.action'), getMemberName(action.ownerUserId), formatDay(action.dueAt))}
            </Typography>
          </Fill>
          <ActionStatusBadge status={action.status} />
        </Row>
      )}
      {action === null && canAddAction && (
        <Row style={styles.button}>
          <TextButton
            label={t('visits.createAction')}
            icon="construct-outline"
            onPress={() => navigation.navigate('RecommendationActionForm', { visitId: visit.id, recommendationId: id })}
          />
        </Row>
      )}
    </Card>
  );
}

// The touch target extends into the card's padding.
const styles = StyleSheet.create({ button: { marginVertical: -SPACING.sm } });
