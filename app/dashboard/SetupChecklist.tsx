import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useContributions } from '@/hooks/useContributions';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import type { Replica } from '@/services/database/replica';
import type { SetupStep } from '@/types/features';

async function listOpenSteps(replica: Replica, steps: SetupStep[]): Promise<SetupStep[]> {
  const isDone = await Promise.all(steps.map((step) => step.isDone(replica)));
  return steps.filter((_step, index) => !isDone[index]);
}

export function SetupChecklist(): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const steps = useContributions((feature) => feature.setupSteps);
  const openSteps = useReplicaQuery(listOpenSteps, steps).data ?? [];
  if (openSteps.length === 0) return null;

  const doneCount = steps.length - openSteps.length;
  return (
    <>
      <SectionHeader
        title={t('dashboard.setup.title')}
        note={t('dashboard.setup.progress', { doneCount, stepCount: steps.length })}
      />
      <ProgressBar fraction={doneCount / steps.length} label={t('dashboard.setup.title')} />
      {openSteps.map(({ order, icon, titleKey, descriptionKey, open }) => (
        <RowGroup key={order}>
          <ListRow icon={icon} title={t(titleKey)} subtitle={t(descriptionKey)} onPress={() => open(navigation)} />
        </RowGroup>
      ))}
    </>
  );
}
