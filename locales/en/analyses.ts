const kinds = { water: 'Water', surface: 'Surface', air: 'Air', other: 'Other' };

const results = { awaited: 'Awaited', compliant: 'Passed', nonCompliant: 'Failed' };

const fields = {
  kind: 'Kind',
  title: 'Sample',
  result: 'Result',
  sampledAt: 'Sampled on',
  nextDueAt: 'Next due',
  unitId: 'Unit',
  laboratory: 'Laboratory',
  findings: 'Findings',
  reportUrl: 'Laboratory report',
};

export const analyses = {
  title: 'Workplace analyses',
  detailTitle: 'Workplace analysis',
  add: 'Add analysis',
  addNext: 'Add the next sample',
  edit: 'Edit analysis',
  enterResult: 'Enter the result',
  search: 'Search analyses',
  emptyTitle: 'No analyses yet',
  emptyMessage: 'Keep water, surface and air analyses with their reports, and be reminded of the next sample.',
  views: { latest: 'Latest', nonCompliant: 'Failed', overdue: 'Overdue', all: 'All' },
  nonCompliantCount: '{{count}} failed',
  titleExample: 'Such as drinking water',
  otherSamples: 'Other samples',
  actionDescription: '{{title}}: remove the cause of the failed result and sample again',
  kinds,
  results,
  fields,
  records: { workplaceAnalysis: { name: 'Workplace analysis', fields, values: { ...kinds, ...results } } },
};
