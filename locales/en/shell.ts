export const shell = {
  organizations: 'Organizations',
  newOrganization: 'New organization',
  modulesTitle: 'Modules',
  moduleGoneTitle: 'This module is not available',
  moduleGoneMessage: 'It was switched off, or your role has changed.',
  modules: {
    safety: { title: 'Occupational safety', description: 'Risks, audits and incidents' },
    hazmat: { title: 'Hazardous goods', description: 'Materials and shipments' },
    personnel: { title: 'Personnel', description: 'Files and qualifications' },
    hr: { title: 'Human resources', description: 'Postings and candidates' },
    health: { title: 'Occupational health', description: 'Examinations and fitness' },
    organization: { title: 'Company', description: 'Profile and structure' },
  },
  fieldEntry: {
    title: 'Field entry',
    subtitle: 'Works without signal',
    drafts: 'Drafts',
    recent: 'Your recent entries',
    emptyTitle: 'No entries yet',
    emptyMessage: 'What you record on site appears here.',
  },
  insecureServer: {
    title: 'Baret cannot connect securely',
    message:
      'This version has no secure (https://) server address, so it sends nothing. Ask your administrator for a new version.',
  },
  failure: { title: 'Baret ran into a problem', message: 'Everything that you saved is still on this phone.' },
};
