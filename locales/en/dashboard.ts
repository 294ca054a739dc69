export const dashboard = {
  title: 'Dashboard',
  score: 'Compliance score',
  levels: { green: 'Good', amber: 'Needs work', red: 'Critical' },
  nothingOverdue: 'Nothing is overdue',
  itemsToClear_one: 'Clear {{count}} item to reach 100',
  itemsToClear_other: 'Clear {{count}} items to reach 100',
  counts: {
    overdueActions: 'Overdue actions',
    expiredTrainings: 'Expired trainings',
    overdueAudits: 'Overdue audits',
    overdueMeasurements: 'Overdue measurements',
  },
  fieldReports: {
    title: 'Latest from the field',
    period: 'Last {{days}} days',
    audits: { pass: 'Audit passed', findings: 'Audit with findings' },
  },
  setup: { title: 'Set up your workplace', progress: '{{doneCount}} of {{stepCount}} done' },
};
