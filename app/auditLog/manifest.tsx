import { Stack } from '@/components/screen/stack';
import type { FeatureManifest } from '@/types/features';
import { AuditLogScreen } from './AuditLogScreen';
import { AuditLogTile } from './AuditLogTile';

declare module '@/types/navigation' {
  interface RouteParameters {
    AuditLog: undefined;
  }
}

export const auditLogFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="AuditLog" component={AuditLogScreen} />,
  tiles: [{ menu: 'organization', order: 70, permissions: ['auditLog:read'], Component: AuditLogTile }],
};
