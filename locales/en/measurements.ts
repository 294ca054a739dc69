const kinds = {
  noise: 'Noise',
  dust: 'Dust',
  lighting: 'Lighting',
  temperature: 'Temperature',
  vibration: 'Vibration',
  gas: 'Gas',
};

const limitTypes = { maximum: 'Maximum', minimum: 'Minimum' };

const fields = {
  kind: 'Kind',
  value: 'Value',
  unit: 'Unit of measure',
  limit: 'Limit',
  limitType: 'The limit is a',
  measuredAt: 'Measured on',
  nextDueAt: 'Next due',
  unitId: 'Where',
  notes: 'Notes',
  reportUrl: 'Measurement report',
};

export const measurements = {
  title: 'Measurements',
  detailTitle: 'Measurement',
  add: 'Add measurement',
  addNext: 'Add the next measurement',
  edit: 'Edit measurement',
  search: 'Search by kind or unit',
  emptyTitle: 'No measurements yet',
  emptyMessage: 'Record noise, dust, lighting and other values, and see each one against its limit.',
  views: { latest: 'Latest', breaches: 'Outside limit', overdue: 'Overdue', all: 'All' },
  breachCount: '{{count}} outside limit',
  overdueCount: '{{count}} overdue',
  next: 'Next',
  dueBeforeStart: 'Choose {{date}} or later.',
  otherKind: 'Another kind…',
  newKind: 'What was measured?',
  trend: 'Trend',
  noLimit: 'No limit set',
  withinLimit: 'Within limit',
  limits: { maximum: 'At most {{limit}}', minimum: 'At least {{limit}}' },
  breaches: { maximum: 'Above limit', minimum: 'Below limit' },
  breachHasNoAction: 'This value is outside its limit and has no action yet.',
  actionDescription: '{{kind}}: bring {{value}} within the limit of {{limit}}',
  kinds,
  limitTypes,
  fields,
  records: { measurement: { name: 'Measurement', fields, values: { ...kinds, ...limitTypes } } },
};
