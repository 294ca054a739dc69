import type { Obligation } from '@/models/obligations';
import type { GlyphName } from '@/types/icons';

export const OBLIGATION_TONES = { met: 'success', pending: 'warning', missing: 'danger' } as const;

export const OBLIGATION_ICONS: Record<Obligation['kind'], GlyphName> = {
  riskAnalysis: 'analytics-outline',
  emergencyPlan: 'map-outline',
  drill: 'megaphone-outline',
  firefightingTeam: 'flame-outline',
  rescueTeam: 'help-buoy-outline',
  protectionTeam: 'shield-outline',
  firstAidTeam: 'medkit-outline',
  employeeRepresentative: 'id-card-outline',
  safetyCommitteeMember: 'people-outline',
  basicTraining: 'school-outline',
  examination: 'pulse-outline',
  specialistMinutes: 'time-outline',
  physicianMinutes: 'time-outline',
};
