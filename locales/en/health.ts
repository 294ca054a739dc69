export const health = {
  errors: {
    examination_in_future: 'An examination can’t be dated in the future.',
    next_examination_too_early: 'The next examination can’t be before this one.',
    physician_self_appointed: 'You can’t make yourself a physician, because that role reads medical notes.',
  },
  notificationCategories: { medicalAccess: 'New access to medical notes' },
  records: {
    examination: {
      name: 'Health examination',
      fields: {
        personId: 'Employee',
        kind: 'Type',
        examinedAt: 'Examination date',
        result: 'Result',
        restrictions: 'Work restrictions',
        nextDueAt: 'Next examination',
      },
      values: {
        preEmployment: 'Pre-employment',
        periodic: 'Periodic',
        returnToWork: 'Return to work',
        fit: 'Fit',
        fitWithRestrictions: 'Fit with restrictions',
        unfit: 'Unfit',
      },
    },
    medicalNote: {
      name: 'Medical note',
      fields: { personId: 'Employee', notedAt: 'Date', text: 'Findings', fileUrls: 'Test results and reports' },
    },
  },
};
