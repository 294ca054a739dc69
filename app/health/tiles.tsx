import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countFitness, type FitnessCategory } from '@/models/examinations';
import { hasUngrantedNotes } from '@/models/medicalAccess';
import { countNotesToReview } from '@/models/medicalNotes';
import type { GlyphName } from '@/types/icons';
import { useMedicalAccess } from './access/useMedicalAccess';

interface Props {
  category: Exclude<FitnessCategory, 'candidates'>;
  icon: GlyphName;
}

export function FitnessTile({ category, icon }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = useReplicaQuery(countFitness, { category, unitId: null }).data;
  return (
    <MenuTile
      icon={icon}
      tone={category === 'due' && count ? 'warning' : 'info'}
      title={t(`health.tiles.${category}`)}
      subtitle={count === undefined ? undefined : t('people.count', { count })}
      onPress={() => navigation.navigate('ExaminationList', { category })}
    />
  );
}

export function NewExaminationTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <MenuTile
      icon="medkit-outline"
      title={t('health.add')}
      subtitle={t('health.addHint')}
      onPress={() => navigation.navigate('ExaminationForm', {})}
    />
  );
}

export function MedicalAccessTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const access = useMedicalAccess().data;
  const isIncomplete = access && hasUngrantedNotes(access);
  const warningKey = access?.hasLockedOwnNotes ? 'health.access.lockedTitle' : 'health.access.neededTitle';
  return (
    <MenuTile
      icon="key-outline"
      tone={isIncomplete ? 'warning' : 'info'}
      title={t('health.access.title')}
      subtitle={t(isIncomplete ? warningKey : 'health.access.summary')}
      onPress={() => navigation.navigate('MedicalAccess')}
    />
  );
}

export function MedicalReviewTile(): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = useReplicaQuery(countNotesToReview).data;
  if (!count) return null;
  return (
    <MenuTile
      icon="person-remove-outline"
      tone="warning"
      title={t('health.review.title')}
      subtitle={t('health.review.count', { count })}
      onPress={() => navigation.navigate('MedicalReviewList')}
    />
  );
}
