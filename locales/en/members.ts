import { common } from './common';

const statuses = { invited: 'Invited', active: 'Active', disabled: 'Deactivated' };

const fields = {
  name: 'Full name',
  email: 'E-mail',
  phone: 'Phone',
  role: 'Role',
  unitScope: 'Units',
  firmId: 'Firm',
  personId: 'Personnel file',
};

export const members = {
  title: 'Users and roles',
  detailTitle: 'User',
  count_one: '{{count}} user',
  count_other: '{{count}} users',
  invitedCount: '{{count}} invited',
  limitedTo: 'Limited to {{name}}',
  search: 'Search by name or e-mail',
  emptyTitle: 'No users here',
  emptyMessage: 'Nobody’s access is limited to this unit.',
  setupTitle: 'Invite your team',
  setupDescription: 'Managers, consultants and field users',
  invite: 'Invite a user',
  sendInvitation: 'Send invitation',
  invitationSent: 'Invitation sent',
  notJoined: 'Has not signed in yet.',
  resend: 'Resend',
  resent: 'The invitation was sent again',
  withdraw: 'Withdraw invitation',
  withdrawTitle: 'Withdraw the invitation to {{name}}?',
  withdrawMessage: '{{email}} loses access and leaves your user list. If the address was wrong, invite them again.',
  withdrawn: 'Invitation withdrawn',
  edit: 'Edit user',
  access: 'Access',
  noFirm: 'None: our own staff',
  firmUnlinked: 'Firm unlinked',
  deactivate: 'Deactivate',
  deactivateTitle: 'Deactivate {{name}}?',
  deactivateMessage:
    'Their access ends at once, and your records are removed from their phone. What they recorded stays. You can reactivate them later.',
  reactivate: 'Reactivate',
  openWork: {
    title: 'Open work',
    warning_one: '{{count}} open task or action is assigned to them. Nobody is reminded of it until you reassign it.',
    warning_other:
      '{{count}} open tasks and actions are assigned to them. Nobody is reminded of these until you reassign them.',
  },
  groups: { all: 'All', active: 'Active', invited: 'Invited', noAccess: 'No access' },
  statuses,
  fields,
  hints: {
    unitScope: 'They see these units and all units below them.',
    firmId: 'A consultant has access while their firm is linked.',
    phone: 'Everyone can call the assigned specialist and physician.',
    personId: 'Their access ends when this employee leaves.',
  },
  roleDescriptions: {
    admin: 'Manages the company, users and all modules',
    safety: 'Manages risks, trainings, audits and incidents',
    hazmat: 'Runs hazardous-goods audits and shipments',
    hr: 'Manages personnel files and recruitment',
    ops: 'Follows their units and assigns tasks',
    field: 'Reports incidents, audits and visits on site',
    physician: 'Keeps examinations and medical notes',
  },
  contact: { call: 'Call', mail: 'Send e-mail', noApp: 'This phone has no app that can do this.' },
  records: {
    member: {
      name: 'User',
      fields,
      values: common.roles,
      events: {
        invite: 'Invited',
        resendInvitation: 'Invitation sent again',
        join: 'Joined',
        rename: 'Changed their name',
        deactivate: 'Deactivated',
        reactivate: 'Reactivated',
      },
    },
  },
  errors: {
    admin_restricted: 'An administrator covers the whole company and cannot belong to a firm.',
    already_member: 'This e-mail address is already in your user list.',
    invitee_assigned: 'They are in your safety team, or a record names them. Replace them there, or deactivate them.',
    last_admin: 'The company needs at least one active administrator.',
    member_not_invited: 'This invitation is no longer open.',
    person_linked: 'This personnel file belongs to another user.',
  },
};
