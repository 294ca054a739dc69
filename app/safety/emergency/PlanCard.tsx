import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useFile } from '@/hooks/useFile';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { EmergencyPlan } from '@/models/emergencyPlans';
import { formatDay } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { DueDate } from '../shared/NextDue';
import { CardHeading } from '../shared/sections';

function DownloadBadge({ url }: { url: string }): ReactElement {
  const t = useTranslate();
  return useFile(url).data ? (
    <Badge tone="success" icon="checkmark-circle" label={t('emergency.plan.downloaded')} />
  ) : (
    <Badge icon="cloud-download-outline" label={t('emergency.plan.notDownloaded')} />
  );
}

export function PlanCard({ plan, onPress }: { plan: EmergencyPlan; onPress?(): void }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  return (
    <Card onPress={onPress}>
      <CardHeading
        icon="map-outline"
        title={plan.title}
        subtitle={joinParts(getUnitName(plan.unitId), formatDay(plan.preparedAt))}
      />
      <Row isWrapping>
        {plan.fileUrl ? <DownloadBadge url={plan.fileUrl} /> : <Badge label={t('emergency.plan.noFile')} />}
        <SyncBadge state={plan.syncState} />
        <DueDate label={t('emergency.plan.renewal')} dueAt={plan.renewAt} />
      </Row>
    </Card>
  );
}
