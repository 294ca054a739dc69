export const APPROVAL_KIND_APPEARANCE = {
  hire: { icon: 'person-add-outline', tone: 'success' },
  termination: { icon: 'exit-outline', tone: 'danger' },
  offer: { icon: 'document-text-outline', tone: 'info' },
} as const;
