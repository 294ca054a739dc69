import type { InspectionScope } from '@/models/inspectionFile';
import type { Replica } from '@/services/database/replica';

export interface SectionContext {
  replica: Replica;
  scope: InspectionScope;
  memberNames: Record<string, string>;
  getUnitName(unitId: string | null): string | undefined;
}
