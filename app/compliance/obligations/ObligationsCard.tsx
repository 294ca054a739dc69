import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { countObligations } from '@/models/obligations';
import { useWorkplaceSummaries } from './useObligations';
import { WorkplaceSummary } from './WorkplaceSummary';

const MAX_WORKPLACE_COUNT = 2;

/** The workplaces with the most missing obligations. */
export function ObligationsCard(): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const workplaces = useWorkplaceSummaries()
    .filter(({ obligations }) => obligations.length > 0)
    .sort((first, second) => countObligations([second]).missing - countObligations([first]).missing);
  if (workplaces.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('obligations.title')}
        action={{ label: t('obligations.details'), onPress: () => navigation.navigate('Obligations', {}) }}
      />
      <RowGroup>
        {workplaces.slice(0, MAX_WORKPLACE_COUNT).map((workplace) => (
          <Touchable
            key={String(workplace.branchId)}
            onPress={() => navigation.navigate('Obligations', { branchId: workplace.branchId })}
          >
            <WorkplaceSummary workplace={workplace} />
          </Touchable>
        ))}
      </RowGroup>
    </>
  );
}
