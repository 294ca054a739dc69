import { type ReactElement, useState } from 'react';
import { ActionStatusBadge } from '@/components/actions/ActionStatusBadge';
import { NewActionSheet } from '@/components/actions/NewActionSheet';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';
import { useCanAddAction } from '@/hooks/useActionAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordLinks } from '@/hooks/useContributions';
import { useMemberNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildRecommendationAction, type Visit } from '@/models/visits';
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
  const actionLink = useRecordLinks()('action');
  const getMemberName = useMemberNames();
  const { queueWrite } = useWrites();
  const canAddAction = useCanAddAction(visit);
  const action = useRecord('action', visit.actionIds[id]).data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const creation = useOperation(
    (newAction: Schemas['NewAction']) => queueWrite(buildRecommendationAction(visit, id, newAction)),
    t('common.saved'),
  );

  return (
    <>
      <Card onPress={action ? () => actionLink?.open(navigation, action.id) : undefined}>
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
          <Row>
            <TextButton
              label={t('visits.createAction')}
              icon="construct-outline"
              onPress={() => setIsSheetOpen(true)}
            />
          </Row>
        )}
      </Card>
      <NewActionSheet
        isVisible={isSheetOpen}
        unitId={visit.unitId}
        action={undefined}
        defaults={{ description: text }}
        onSave={creation.run}
        onRemove={closeSheet}
        onClose={closeSheet}
      />
    </>
  );
}
