const kinds = {
  employeeRepresentative: 'Employee representative',
  safetyCommitteeMember: 'Safety committee member',
  employerRepresentative: 'Employer’s representative',
  supportStaff: 'Support staff',
  equipmentOfficer: 'Protective equipment officer',
  wasteOfficer: 'Waste officer',
  other: 'Another duty',
};

const fields = {
  personId: 'Person',
  kind: 'Duty',
  duty: 'Name of the duty',
  assignedAt: 'Assigned on',
  endedAt: 'Ended on',
  notes: 'Notes',
  letterUrl: 'Letter of appointment',
};

export const responsibilities = {
  title: 'Responsibilities',
  detailTitle: 'Responsibility',
  add: 'Assign duty',
  edit: 'Edit duty',
  search: 'Search by name or duty',
  count_one: '{{count}} duty',
  count_other: '{{count}} duties',
  emptyTitle: 'No duties assigned yet',
  emptyMessage: 'Name your employee representatives, the safety committee and anyone else with a safety duty.',
  views: { all: 'All', employeeRepresentative: 'Representatives', safetyCommitteeMember: 'Committee' },
  since: 'Since {{date}}',
  assignedOn: 'Assigned {{date}}',
  endedOn: 'Ended on leaving, {{date}}',
  noDuties: 'No duties are assigned to this person.',
  hasLeft: 'No longer employed',
  kinds,
  fields,
  records: {
    responsibility: { name: 'Responsibility', fields, values: kinds, events: { end: 'Ended with the employment' } },
  },
  errors: { duty_already_assigned: 'This person already has this duty.' },
};
