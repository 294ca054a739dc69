const kinds = { safety: 'Occupational safety', hazmat: 'Hazardous goods', hr: 'Human resources' };

const fields = { name: 'Firm name', kind: 'Service', taxNo: 'Tax number', phone: 'Phone', email: 'E-mail' };

export const firms = {
  title: 'Firms',
  detailTitle: 'Firm',
  add: 'Link a firm',
  added: 'Firm linked',
  edit: 'Edit firm',
  count_one: '{{count}} firm',
  count_other: '{{count}} firms',
  linkedCount: '{{count}} linked',
  consultantCount_one: '{{count}} consultant',
  consultantCount_other: '{{count}} consultants',
  consultants: 'Consultants',
  noConsultants: 'Nobody from this firm has been invited yet.',
  invite: 'Invite a consultant',
  linked: 'Linked',
  unlinked: 'Unlinked',
  unlinkedNotice: 'This firm’s consultants have no access. What they recorded stays with you.',
  unlink: 'Unlink firm',
  unlinkTitle: 'Unlink {{name}}?',
  unlinkMessage:
    'All its consultants lose access at once, and your records are removed from their phones. You can link the firm again later.',
  link: 'Link again',
  emptyTitle: 'No firms yet',
  emptyMessage: 'Link the safety, hazardous-goods or HR consultancy that you work with, then invite its consultants.',
  kinds,
  kindHints: {
    safety: 'A joint health and safety unit (OSGB)',
    hazmat: 'A hazardous-goods safety consultancy (TMGDK)',
    hr: 'A recruitment or HR agency',
  },
  fields,
  records: { firm: { name: 'Firm', fields, values: kinds, events: { link: 'Linked again', unlink: 'Unlinked' } } },
  errors: {
    firm_exists: 'A firm with this tax number is already in your list.',
    firm_unlinked: 'This firm is unlinked. Link it again first.',
  },
};
