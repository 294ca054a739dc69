import { Stack } from '@/components/screen/stack';
import type { FeatureManifest } from '@/types/features';
import { ComplianceCard } from './ComplianceCard';
import { FieldReportsCard } from './FieldReportsCard';
import { OrganizationDashboardScreen } from './OrganizationDashboardScreen';
import { SetupChecklist } from './SetupChecklist';

declare module '@/types/navigation' {
  interface RouteParameters {
    Dashboard: undefined;
  }
}

export const dashboardFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="Dashboard" component={OrganizationDashboardScreen} />,
  tabs: [{ order: 10, routeName: 'Dashboard', titleKey: 'dashboard.title', icon: 'home-outline', activeIcon: 'home' }],
  dashboardCards: [
    { order: 10, Component: ComplianceCard },
    { order: 12, Component: SetupChecklist },
    { order: 58, permissions: ['incident:read', 'hazmatAudit:read'], Component: FieldReportsCard },
  ],
};
