import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useOperation } from '@/hooks/useOperation';
import { usePalette } from '@/hooks/usePalette';
import { useSession } from '@/hooks/useSession';

export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { primary, surface } = usePalette();
  const { sync } = useSession().workspace;
  const refresh = useOperation(() => sync.syncAll());
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={surface}
    />
  );
}
