import { Stack } from '@/components/screen/stack';
import type { FeatureManifest } from '@/types/features';
import { BrandFormScreen } from './BrandFormScreen';
import { BrandScreen } from './BrandScreen';
import { LogoDownloader } from './LogoDownloader';
import { BrandTile, TrademarksTile } from './tiles';
import { TrademarkDetailScreen } from './TrademarkDetailScreen';
import { TrademarkFormScreen } from './TrademarkFormScreen';
import { TrademarkListScreen } from './TrademarkListScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    Brand: undefined;
    BrandForm: { id?: string };
    TrademarkList: undefined;
    TrademarkDetail: { id: string };
    TrademarkForm: { id?: string };
  }
}

export const brandFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="TrademarkList" component={TrademarkListScreen} />,
  detailScreens: (
    <>
      <Stack.Screen name="Brand" component={BrandScreen} />
      <Stack.Screen name="TrademarkDetail" component={TrademarkDetailScreen} />
    </>
  ),
  formScreens: (
    <>
      <Stack.Screen name="BrandForm" component={BrandFormScreen} />
      <Stack.Screen name="TrademarkForm" component={TrademarkFormScreen} />
    </>
  ),
  tiles: [
    { menu: 'organization', order: 60, permissions: ['brand:write'], Component: BrandTile },
    { menu: 'organization', order: 62, permissions: ['trademark:write'], Component: TrademarksTile },
  ],
  effects: [{ order: 82, Component: LogoDownloader }],
  recordLinks: [
    {
      type: 'brand',
      icon: 'color-palette-outline',
      open: (navigation) => navigation.navigate('Brand'),
      edit: (navigation, id) => navigation.navigate('BrandForm', { id }),
    },
    {
      type: 'trademark',
      icon: 'pricetag-outline',
      open: (navigation, id) => navigation.navigate('TrademarkDetail', { id }),
      edit: (navigation, id) => navigation.navigate('TrademarkForm', { id }),
    },
  ],
};
