const hazardClasses = { low: 'Low hazard', hazardous: 'Hazardous', veryHazardous: 'Very hazardous' };
const unitTypes = { department: 'Department', branch: 'Branch', annex: 'Annex' };

const fields = {
  name: 'Legal name',
  taxOffice: 'Tax office',
  taxNo: 'Tax number',
  sgkNo: 'Social security registration number',
  hazardClass: 'Hazard class',
  phone: 'Phone',
  email: 'E-mail',
  address: 'Street address',
  district: 'District',
  province: 'Province',
};

const unitFields = {
  name: 'Name',
  type: 'Kind',
  parentId: 'Part of',
  hazardClass: fields.hazardClass,
  sgkNo: fields.sgkNo,
};

export const organization = {
  profile: {
    title: 'Company profile',
    summary: 'Tax, SGK and contact',
    edit: 'Edit profile',
    registration: 'Tax and social security',
    contact: 'Contact',
  },
  onboarding: {
    title: 'Set up your company',
    step: 'Step {{step}} of 2',
    welcome: 'Welcome to Baret',
    nameIntroduction: 'Start with your company’s name, as it should appear on reports.',
    profileIntroduction: 'Fill in what you have at hand. You can add the rest later.',
    finish: 'Finish',
  },
  setup: {
    profileTitle: 'Complete your company profile',
    profileDescription: 'Tax, social security and contact details',
    unitTitle: 'Add your first department',
    unitDescription: 'People and records belong to units',
  },
  unit: { add: 'Add unit', edit: 'Edit unit', inheritedHint: 'Leave empty if it is the same as the company’s.' },
  unitTypeHints: {
    department: 'A part of a workplace, such as production or the warehouse.',
    branch: 'A separate site, which can have its own registration.',
    annex: 'An attached area, such as a canteen or a yard.',
  },
  hazardClasses,
  unitTypes,
  fields,
  unitFields,
  records: {
    organization: { name: 'Company profile', fields, values: hazardClasses },
    unit: { name: 'Unit', fields: unitFields, values: { ...unitTypes, ...hazardClasses } },
    member: { name: 'User' },
  },
  errors: {
    admin_restricted: 'An administrator covers the whole company and cannot belong to a firm.',
    already_member: 'This person has already been invited.',
    last_admin: 'The company needs at least one active administrator.',
    member_not_invited: 'This invitation is no longer open.',
    unit_cycle: 'A unit cannot move below itself.',
    unit_has_children: 'This unit has units below it. Move or delete them first.',
    unit_has_people: 'People belong to this unit. Move them to another unit first.',
    unit_has_records: 'Records belong to this unit. Move them to another unit first.',
    unit_in_scope: 'A user’s access is limited to this unit. Change their access first.',
    unit_too_deep: 'Units can be nested at most 20 levels deep.',
  },
};
