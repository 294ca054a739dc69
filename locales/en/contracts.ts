const kinds = {
  safety: 'Safety specialist',
  physician: 'Workplace physician',
  healthStaff: 'Other health staff',
  hazmat: 'Hazardous-goods adviser',
  other: 'Other service',
};

const fields = {
  firmId: 'Firm',
  kind: 'Service',
  unitId: 'Unit',
  startAt: 'Starts',
  endAt: 'Ends',
  monthlyMinutes: 'Monthly service time',
  fileUrl: 'Signed contract',
  notes: 'Notes',
};

export const contracts = {
  title: 'Contracts',
  detailTitle: 'Contract',
  add: 'New contract',
  edit: 'Edit contract',
  renew: 'Renew contract',
  save: 'Save contract',
  emptyTitle: 'No contracts yet',
  emptyMessage:
    'A contract shows the minutes that a firm has delivered against those it owes, and reminds you before it ends.',
  noFirms: 'No firm is linked yet. An administrator links one under Company, in Firms.',
  activeCount: '{{count}} active',
  endingCount: '{{count}} ending',
  startsOn: 'Starts: {{date}}',
  endedOn: 'Ended: {{date}}',
  lastDay: 'Last day',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count, number}} days left',
  term: 'Term',
  thisMonth: 'This month',
  minutesAfterSync: 'Minutes delivered and owed appear after the next sync.',
  minutesByMonth: 'Minutes by month',
  showEarlierMonths: 'Show earlier months',
  minutesDelivered: '{{deliveredMinutes, number}} of {{owedMinutes, number}} min',
  shortfall: '{{minutes, number}} min short',
  legalMinutes:
    'With a head count of {{employeeCount, number}}, the hazard class requires {{minutes, number}} minutes.',
  useLegalMinutes: 'Use {{minutes, number}} min',
  fields,
  errors: {
    contract_ends_before_start: 'The contract cannot end before it starts.',
    contract_has_visits: 'This contract has visits, so it cannot be deleted.',
  },
  records: { contract: { name: 'Contract', fields, values: kinds } },
};
