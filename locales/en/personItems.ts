const qualificationFields = {
  personId: 'Employee',
  kind: 'Qualification',
  number: 'Certificate number',
  expiresAt: 'Valid until',
};

const ppeFields = {
  personId: 'Employee',
  issues: 'Issued to',
  item: 'Item',
  issuedAt: 'Issue date',
  endedAt: 'Ended on',
  replaceBy: 'Replace by',
};

export const personItems = {
  needsAttention: 'Needs attention',
  qualification: {
    title: 'Qualifications',
    add: 'Add qualification',
    edit: 'Edit qualification',
    renew: 'Record renewal',
    search: 'Search qualification or name',
    valid: 'Valid',
    superseded: 'Since renewed',
    count_one: '{{count}} certificate',
    count_other: '{{count, number}} certificates',
    number: 'No. {{number}}',
    emptyTitle: 'No qualifications yet',
    emptyMessage: 'Operator licences and professional certificates show who may do which job.',
    suggestions: 'Forklift operator licence|First-aid certificate|Working at height|Vocational qualification (MYK)',
    fields: qualificationFields,
  },
  ppeIssue: {
    title: 'Protective equipment',
    tab: 'Equipment',
    add: 'Issue equipment',
    edit: 'Edit issue',
    renew: 'Issue a replacement',
    search: 'Search item or name',
    valid: 'In use',
    superseded: 'Since replaced',
    ended: 'From a past employment',
    count_one: '{{count}} item in use',
    count_other: '{{count, number}} items in use',
    issuedOn: 'Issued {{date}}',
    replaceOn: 'Replace by {{date}}',
    emptyTitle: 'No equipment issued yet',
    emptyMessage: 'Record each hard hat, mask and pair of boots, and be reminded when it is due for replacement.',
    suggestions: 'Hard hat|Safety boots|Safety goggles|Work gloves|Ear defenders|Half-face mask',
    fields: ppeFields,
  },
  errors: { replacement_before_issue: 'Choose a date on or after the issue date.' },
  records: {
    qualification: { name: 'Qualification', fields: qualificationFields },
    ppeIssue: { name: 'Protective equipment', fields: ppeFields, events: { end: 'Ended with the employment' } },
  },
};
