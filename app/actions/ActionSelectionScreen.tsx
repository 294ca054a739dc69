import type { ReactElement } from 'react';
import { RecordSelectionScreen } from '@/components/screen/RecordSelectionScreen';
import type { ScreenProps } from '@/types/navigation';
import { ActionCard } from './ActionCard';

export function ActionSelectionScreen({ route }: ScreenProps<'ActionSelection'>): ReactElement {
  return (
    <RecordSelectionScreen
      {...route.params}
      type="action"
      dateField="closedAt"
      renderItem={(action) => <ActionCard action={action} />}
    />
  );
}
