export const STATUS_APPEARANCE = {
  planned: { tone: 'info', icon: 'calendar-outline' },
  held: { tone: 'warning', icon: 'checkmark' },
  certified: { tone: 'success', icon: 'ribbon' },
  expired: { tone: 'danger', icon: 'alert-circle' },
} as const;

export const STATE_APPEARANCE = {
  valid: { tone: 'success', icon: 'checkmark-circle' },
  expiring: { tone: 'warning', icon: 'time' },
  expired: { tone: 'danger', icon: 'alert-circle' },
  never: { tone: 'neutral', icon: 'remove' },
} as const;
