const fields = {
  personId: 'Employee',
  kind: 'Type',
  examinedAt: 'Examination date',
  result: 'Result',
  restrictions: 'Work restrictions',
  nextDueAt: 'Next examination',
};
const noteFields = { personId: 'Employee', notedAt: 'Date', text: 'Findings', fileUrls: 'Test results and reports' };
const kinds = {
  preEmployment: 'Pre-employment examination',
  periodic: 'Periodic examination',
  returnToWork: 'Return-to-work examination',
};
const results = { fit: 'Fit', fitWithRestrictions: 'Fit with restrictions', unfit: 'Unfit' };

export const health = {
  title: 'Health examinations',
  tab: 'Health',
  add: 'New examination',
  addHint: 'Result and next date',
  edit: 'Edit examination',
  examinations: 'Examinations',
  examinedOn: 'Examined on {{date}}',
  dueOn: 'Due {{date}}',
  neverExamined: 'Never examined',
  neverExaminedMessage: 'Fitness for work appears here once the workplace physician records an examination.',
  superseded: 'The examination of {{date}} has replaced this one.',
  openNewest: 'Open it',
  restrictionsHint: 'Managers read this. Say what the employee must not do, and leave out the diagnosis.',
  intervalHint_one: 'This hazard class requires one at least every year.',
  intervalHint_other: 'This hazard class requires one at least every {{count}} years.',
  fields,
  kinds,
  results,
  shortResults: { fit: 'Fit', fitWithRestrictions: 'Restricted', unfit: 'Unfit' },
  tiles: { due: 'Examinations due', restricted: 'Work restrictions', all: 'All employees' },
  categories: { due: 'Due', restricted: 'Restricted', all: 'All', candidates: 'Candidates' },
  empty: {
    due: {
      title: 'Nobody is due',
      message: 'Everyone has been examined, and no examination falls due in the next {{days}} days.',
    },
    restricted: {
      title: 'No work restrictions',
      message: 'Employees who are unfit, or fit with restrictions, appear here.',
    },
    all: { title: 'No employees yet', message: 'They appear here once they are added under Personnel.' },
  },
  note: {
    title: 'Medical note',
    section: 'Medical notes',
    add: 'Add note',
    new: 'New medical note',
    edit: 'Edit medical note',
    dated: 'Note of {{date}}',
    none: 'No notes yet',
    confidential: 'Only workplace physicians see notes and their files. Administrators do not.',
    file: 'Attachment {{number}}',
    fields: noteFields,
  },
  report: {
    share: 'Share fitness report',
    title: 'Fitness for work report',
    opinion: 'Physician’s opinion',
    statements: {
      fit: 'The employee named above was examined and is fit for their job.',
      fitWithRestrictions:
        'The employee named above was examined and is fit for their job under the restrictions below.',
      unfit: 'The employee named above was examined and is not fit for their job.',
    },
    notice: 'This report holds no diagnosis or test result. The workplace physician keeps those in confidence.',
  },
  errors: {
    examination_in_future: 'An examination can’t be dated in the future.',
    next_examination_too_early: 'The next examination can’t be before this one.',
    physician_self_appointed: 'You can’t make yourself a physician, because that role reads medical notes.',
  },
  notificationCategories: { medicalAccess: 'New access to medical notes' },
  records: {
    examination: { name: 'Health examination', fields, values: { ...kinds, ...results } },
    medicalNote: { name: 'Medical note', fields: noteFields },
  },
};
