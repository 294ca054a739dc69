export const INCIDENT_TYPES = ['nearMiss', 'accident'] as const;

export const INCIDENT_APPEARANCE = {
  nearMiss: { icon: 'warning-outline', tone: 'warning' },
  accident: { icon: 'bandage-outline', tone: 'danger' },
} as const;

export const STATUS_TONES = { open: 'neutral', investigated: 'info', closed: 'success' } as const;
