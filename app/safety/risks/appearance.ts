import type { RiskAnalysis } from '@/models/riskAnalyses';

export const LEVEL_APPEARANCE = {
  low: { tone: 'success', icon: 'checkmark-circle' },
  acceptable: { tone: 'success', icon: 'checkmark-circle' },
  possible: { tone: 'success', icon: 'eye' },
  medium: { tone: 'warning', icon: 'warning' },
  substantial: { tone: 'warning', icon: 'warning' },
  high: { tone: 'danger', icon: 'alert-circle' },
  veryHigh: { tone: 'danger', icon: 'flame' },
} as const;

export const STATUS_TONES = { draft: 'info', approved: 'success', superseded: 'neutral' } as const;

export function getDisplayStatus({ status, isSuperseded }: RiskAnalysis): keyof typeof STATUS_TONES {
  return isSuperseded ? 'superseded' : status;
}
