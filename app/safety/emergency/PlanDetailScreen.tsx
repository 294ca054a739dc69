import type { ReactElement } from 'react';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Banner } from '@/components/ui/Banner';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { buildEmergencyPlanDeletion, type EmergencyPlan } from '@/models/emergencyPlans';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/format';
import { FileSection, TextSection } from '../shared/sections';
import { PlanCard } from './PlanCard';

function PlanDetail({ plan }: { plan: EmergencyPlan }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('emergency:write', plan);
  return (
    <DetailLayout
      title={t('emergency.plan.detailTitle')}
      type="emergencyPlan"
      record={plan}
      canEdit={canEdit}
      onEdit={() => navigation.navigate('EmergencyPlanForm', { id: plan.id })}
      deletion={buildEmergencyPlanDeletion(plan)}
    >
      <PlanCard plan={plan} />
      {plan.assemblyPoint ? (
        <Banner
          tone="success"
          icon="location"
          title={t('emergency.plan.fields.assemblyPoint')}
          message={plan.assemblyPoint}
        />
      ) : null}
      <FileSection title={t('emergency.plan.fields.fileUrl')} url={plan.fileUrl} />
      <TextSection title={t('emergency.plan.fields.instructions')} text={plan.instructions} />
      <RowGroup>
        <FactRow label={t('emergency.plan.fields.preparedAt')} value={formatDate(plan.preparedAt)} />
        <FactRow label={t('emergency.plan.fields.renewAt')} value={formatDate(plan.renewAt)} />
      </RowGroup>
    </DetailLayout>
  );
}

export function PlanDetailScreen({ route }: ScreenProps<'EmergencyPlanDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="emergencyPlan" id={route.params.id} title={t('emergency.plan.detailTitle')}>
      {(plan) => <PlanDetail plan={plan} />}
    </RecordLoader>
  );
}
