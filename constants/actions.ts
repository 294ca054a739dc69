export const ACTION_STATUS_TONES = {
  open: 'neutral',
  inProgress: 'info',
  done: 'success',
  verified: 'success',
} as const;
