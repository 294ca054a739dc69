const statuses = { candidate: 'Candidate', active: 'Active', terminationPending: 'Leaving', terminated: 'Left' };

const fields = {
  fullName: 'Full name',
  nationalId: 'National ID',
  unitId: 'Unit',
  jobTitle: 'Job title',
  hireDate: 'Hire date',
  birthDate: 'Birth date',
  phone: 'Phone',
  email: 'E-mail',
  status: 'Status',
  terminationDate: 'Last working day',
};

export const people = {
  title: 'Employees',
  fileTitle: 'Personnel file',
  add: 'Add employee',
  edit: 'Edit employee',
  search: 'Search by name or job title',
  count_one: '{{count}} person',
  count_other: '{{count, number}} people',
  export: 'Export to Excel',
  exporting: 'Preparing the spreadsheet…',
  employed: 'Employed',
  leavesOn: 'Leaves on {{date}}',
  emptyTitle: 'No employees yet',
  emptyMessage: 'Bring everyone in from the spreadsheet that you already have, or add them one by one.',
  emptyReadOnlyMessage: 'The people of your units appear here once HR has added them.',
  setupTitle: 'Add your employees',
  setupDescription: 'One by one, or from a spreadsheet',
  nationalIdHolder: '{{name}} already has this national ID.',
  candidateFileHolder: '{{name}} has a personnel file from a hire request. If this is the same person, it is reused.',
  activatedFileHolder: '{{name}} has been added in the meantime. These details are saved to that file.',
  formerEmployeeHolder: '{{name}} has worked here before. Saving rehires them with that personnel file.',
  formerEmployeeNeedsHire: '{{name}} has worked here before. To rehire them, request a hire under Human resources.',
  rehireTooEarly: 'Choose a date after the last working day, {{date}}.',
  missingRecipients_one: '{{count}} person was left out: their file was deleted or moved out of your units.',
  missingRecipients_other: '{{count}} people were left out: their files were deleted or moved out of your units.',
  tabs: { identity: 'Identity', job: 'Job' },
  picker: {
    selectedCount: '{{count, number}} selected',
    selectAll: 'Select all',
    clear: 'Clear',
    empty: 'There are no employees here yet.',
  },
  statuses,
  fields,
  errors: {
    national_id_taken: 'Another personnel file already has this national ID.',
    national_id_name_mismatch:
      'This national ID is in a personnel file under another name. Check the number, or correct that file first.',
    hire_after_termination:
      'This is after the person’s last working day. To rehire someone, request a hire under Human resources, or use “Add employee” if that module is off.',
    hire_request_required: 'This person has worked here before. To rehire them, request a hire under Human resources.',
    rehire_too_early: 'Choose a date after the person’s last working day.',
  },
  records: {
    person: {
      name: 'Employee',
      fields,
      values: statuses,
      events: { changeEmployment: 'Status changed', import: 'Imported' },
    },
    personIdentity: { name: 'Identity details', fields, events: { import: 'Imported' } },
  },
};
