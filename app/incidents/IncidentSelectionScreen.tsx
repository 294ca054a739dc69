import type { ReactElement } from 'react';
import { RecordSelectionScreen } from '@/components/screen/RecordSelectionScreen';
import type { ScreenProps } from '@/types/navigation';
import { IncidentCard } from './IncidentCard';

export function IncidentSelectionScreen({ route }: ScreenProps<'IncidentSelection'>): ReactElement {
  return (
    <RecordSelectionScreen
      {...route.params}
      type="incident"
      dateField="occurredAt"
      renderItem={(incident) => <IncidentCard incident={incident} />}
    />
  );
}
