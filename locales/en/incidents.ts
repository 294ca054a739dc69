const types = { nearMiss: 'Near miss', accident: 'Accident' };

const fields = {
  type: 'Type',
  description: 'What happened?',
  occurredAt: 'When',
  unitId: 'Unit',
  photoUrls: 'Photos',
  lat: 'Latitude',
  lng: 'Longitude',
  lostDays: 'Lost days',
};

export const incidents = {
  title: 'Incidents',
  detailTitle: 'Incident',
  report: 'Report incident',
  edit: 'Edit report',
  save: 'Save report',
  search: 'Search incidents',
  thisMonth: '{{count}} this month',
  reportedBy: 'Reported by',
  emptyTitle: 'No incidents yet',
  emptyMessage: 'Near misses and accidents appear here as soon as they are reported.',
  types,
  typeHints: { nearMiss: 'Nobody was hurt', accident: 'Someone was hurt' },
  fields,
  records: { incident: { name: 'Incident', fields, values: types } },
};
