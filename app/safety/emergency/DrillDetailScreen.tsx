import type { ReactElement } from 'react';
import { LinkedActions } from '@/components/LinkedActions';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { buildDrillDeletion, type Drill } from '@/models/drills';
import type { ScreenProps } from '@/types/navigation';
import { FileSection, TextSection } from '../shared/sections';
import { DrillCard } from './DrillCard';

function DrillDetail({ drill }: { drill: Drill }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('drill:write', drill);
  const { id, unitId } = drill;
  return (
    <DetailLayout
      title={t('emergency.drill.detailTitle')}
      type="drill"
      record={drill}
      canEdit={canEdit}
      onEdit={() => navigation.navigate('DrillForm', { id })}
      deletion={buildDrillDeletion(drill)}
      footer={
        canEdit && (
          <Button
            label={t('emergency.drill.addNext')}
            icon="add"
            onPress={() => navigation.navigate('DrillForm', { previous: drill })}
          />
        )
      }
    >
      <DrillCard drill={drill} />
      <TextSection title={t('emergency.drill.fields.findings')} text={drill.findings} />
      <FileSection title={t('emergency.drill.fields.reportUrl')} url={drill.reportUrl} />
      <LinkedActions source={{ module: 'safety', sourceType: 'drill', sourceId: id, unitId }} />
    </DetailLayout>
  );
}

export function DrillDetailScreen({ route }: ScreenProps<'DrillDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="drill" id={route.params.id} title={t('emergency.drill.detailTitle')}>
      {(drill) => <DrillDetail drill={drill} />}
    </RecordLoader>
  );
}
