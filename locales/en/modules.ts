export const modules = {
  title: 'Module settings',
  enabledCount: '{{count}} switched on',
  names: {
    safety: 'Occupational safety',
    hazmat: 'Hazardous goods',
    hr: 'Human resources',
    approvals: 'Personnel approvals',
    health: 'Occupational health',
    brand: 'Brand management',
  },
  descriptions: {
    safety: 'Risks, trainings and incidents',
    hazmat: 'Materials and shipments',
    hr: 'Postings, candidates and offers',
    approvals: 'Hires, offers and terminations',
    health: 'Examinations and fitness',
    brand: 'Letterhead and trademarks',
  },
  alwaysOn: 'Personnel, tasks and the dashboard are always on.',
  disable: 'Switch off',
  disableTitle: 'Switch off {{name}}?',
  disableMessage: 'It disappears from everyone’s app. Its records are kept, and return when you switch it on again.',
  disableApprovalsMessage:
    'Hires, offers and terminations will take effect at once, without approval. Earlier decisions are kept.',
  signatureTitle: 'Require a drawn signature',
  signatures: { approvals: 'Hires and terminations', hr: 'Job offers', safety: 'Risk analyses' },
  signatureNote:
    'A drawn signature records an internal approval. It is not a qualified electronic signature under Law 5070.',
};
