import { Stack } from '@/components/screen/stack';
import type { FeatureManifest } from '@/types/features';
import { InspectionFileScreen } from './inspection/InspectionFileScreen';
import { ObligationsCard } from './obligations/ObligationsCard';
import { ObligationsScreen } from './obligations/ObligationsScreen';
import { PortfolioScreen } from './portfolio/PortfolioScreen';
import { InspectionFileTile, ObligationsTile, PortfolioTile } from './tiles';

declare module '@/types/navigation' {
  interface RouteParameters {
    Obligations: { branchId?: string | null };
    InspectionFile: { branchId?: string | null };
    Portfolio: undefined;
  }
}

export const complianceFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="Obligations" component={ObligationsScreen} />,
  detailScreens: (
    <>
      <Stack.Screen name="InspectionFile" component={InspectionFileScreen} />
      <Stack.Screen name="Portfolio" component={PortfolioScreen} />
    </>
  ),
  dashboardCards: [{ order: 15, permissions: ['obligation:read'], Component: ObligationsCard }],
  tiles: [
    { menu: 'modules', order: 10, permissions: ['obligation:read'], Component: ObligationsTile },
    { menu: 'modules', order: 12, permissions: ['risk:read'], Component: InspectionFileTile },
    { menu: 'modules', order: 14, minOrganizationCount: 2, Component: PortfolioTile },
  ],
  drawerLinks: [
    {
      order: 5,
      minOrganizationCount: 2,
      icon: 'albums-outline',
      titleKey: 'portfolio.title',
      open: (navigation) => navigation.navigate('Portfolio'),
    },
  ],
};
