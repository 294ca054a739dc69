import type { Unit } from '@/models/units';
import type { GlyphName } from '@/types/icons';

export const UNIT_ICONS: Record<Unit['type'], GlyphName> = {
  branch: 'business-outline',
  department: 'layers-outline',
  annex: 'storefront-outline',
};
