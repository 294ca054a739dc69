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
    confidential:
      'A note is seen only by its author and by the physicians it is handed over to. Administrators never see it.',
    file: 'Attachment {{number}}',
    fields: noteFields,
  },
  access: {
    title: 'Note handover',
    summary: 'Who reads your medical notes',
    explanation:
      'Only a physician can hand over medical notes; an administrator cannot. Hand yours over before you leave: your colleague keeps them afterwards.',
    emptyTitle: 'You are the only physician',
    emptyMessage:
      'When an administrator appoints a colleague or your successor, you hand over your medical notes here.',
    neededTitle: 'Colleagues’ notes need a handover',
    neededMessage: 'Another physician may have notes on this employee.',
    orphanedTitle: 'Some notes were never handed over',
    orphanedMessage: 'Their physician has left. Whoever runs your Baret server can hand them over to you.',
    otherNotes: 'This colleague has notes that you cannot read. Ask them for a handover.',
    lockedTitle: 'Your earlier notes are locked',
    lockedHint: 'They are still stored. See how to get them back.',
    lockedMessage:
      'Your access as a physician was ended, and restoring it does not reopen your notes. They are still stored.\n\nIf a colleague has them, ask them for a handover. Otherwise ask whoever runs your Baret server to hand them back to you. An administrator cannot do it.',
    departureWarning:
      'Ask the physician to hand over their medical notes first. They lose access to all of them, including their own, and you cannot give it back.',
    notJoined: 'Has not signed in yet',
    grantedNotes: 'Notes you handed over',
    grantableNotes: 'Notes not handed over',
    subscribed: 'Gets your future notes',
    grant: 'Hand over notes',
    changeSharing: 'Change sharing',
    grantTitle: 'Share medical notes?',
    grantMessage_one:
      'This physician will read {{count}} note with its files and history, and can edit it and hand it on.',
    grantMessage_other:
      'This physician will read {{count, number}} notes with their files and history, and can edit them and hand them on.',
    nothingGrantable:
      'You have no further notes for this physician. They can read, edit and hand on any that you share.',
    physician: 'Physician',
    email: 'E-mail',
    subscribe: 'Share my future notes',
    subscribeHint: 'Every note that you write from now on',
    verifyAddress: 'Confirm this address with your colleague first. An administrator can give any name to any account.',
    confirmGrant_one: 'Hand over {{count}} note',
    confirmGrant_other: 'Hand over {{count, number}} notes',
    revoke: 'Revoke access',
    revokeTitle: 'Revoke access to your notes?',
    revokeMessage:
      '{{name}} ({{email}}) loses the notes that you wrote or handed over, and gets no future ones. So does anyone they handed them on to. They keep their own notes.',
    revoked: 'Access revoked',
  },
  review: {
    title: 'Notes to review',
    count_one: '{{count}} note',
    count_other: '{{count, number}} notes',
    explanation:
      'These notes may name someone whose data was deleted at their request. Only a physician can change them.',
    emptyTitle: 'No notes to review',
    emptyMessage: 'A note appears here if it may name someone whose data was deleted.',
    cardTitle: 'Deletion request',
    cardMessage:
      'A deletion request matched this text in the note, its history or its file names. Tick what identifies the person. Keep it if it means someone else or is medically necessary.',
    redact: 'Remove ticked text',
    redactTitle: 'Remove from this note?',
    redactMessage: '{{texts}} will be removed from the note, its history and its file names. This can’t be undone.',
    keep: 'Keep note unchanged',
    keepTitle: 'Keep the note unchanged?',
    keepMessage: '{{texts}} will stay, and the note leaves the review list.',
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
    grant_outdated: 'The number of notes changed meanwhile, so none was handed over. Check it and try again.',
    next_examination_too_early: 'The next examination can’t be before this one.',
    review_outdated: 'This note has already been reviewed. Check it again.',
    physician_self_appointed: 'You can’t make yourself a physician, because that role reads medical notes.',
  },
  notificationCategories: {
    medicalAccess: 'New physicians and note handovers',
    medicalReview: 'Medical notes to review',
  },
  records: {
    examination: { name: 'Health examination', fields, values: { ...kinds, ...results } },
    medicalNote: { name: 'Medical note', fields: noteFields },
    member: {
      events: {
        grantMedicalAccess: 'Medical notes handed over',
        grantOrphanedNotes: 'Medical notes recovered',
        endMedicalSubscription: 'Note sharing stopped',
        revokeMedicalAccess: 'Access to notes revoked',
      },
    },
  },
};
