const emergencyRegulation = 'Workplace Emergencies Regulation';
const documentProgress = '{{actual}} of {{required}} current';
const appointmentProgress = '{{actual, number}} appointed, {{required, number}} required';
const minuteProgress = '{{actual, number}} of {{required, number}} minutes this month';
const team = {
  progress: appointmentProgress,
  rule: 'One member per {{employeesPerTeamMember}} employees',
  source: emergencyRegulation,
};

export const obligations = {
  title: 'Legal obligations',
  description: 'What the law expects',
  details: 'Details',
  employeeCount_one: '{{count}} employee',
  employeeCount_other: '{{count, number}} employees',
  metCount: '{{met}} of {{all}} met',
  pendingCount: '{{pending}} due this month',
  missingCount: '{{count}} missing',
  noneMissing: 'None missing',
  validUntil: 'until {{date}}',
  expiredOn: 'expired {{date}}',
  statuses: { met: 'Met', pending: 'Due this month', missing: 'Missing' },
  partialScope: 'You have access to part of this workplace. Only your units are counted.',
  noHazardClass:
    'No hazard class is set. Team sizes and service minutes are left out, and the real periods may be shorter.',
  noEmployees: 'No employees yet. Most obligations depend on the head count.',
  emptyTitle: 'No obligations to show',
  emptyMessage: 'They appear once the workplace has employees, and the safety or health module is on.',
  disclaimer: 'Based on Law 6331 and its regulations as of {{month}}. This is not legal advice.',
  kinds: {
    riskAnalysis: {
      title: 'Risk analysis',
      progress: documentProgress,
      rule: 'Approved, and renewed at least every {{riskReviewYears}} years',
      source: 'Law 6331, article 10',
    },
    emergencyPlan: {
      title: 'Emergency plan',
      progress: documentProgress,
      rule: 'Renewed at least every {{riskReviewYears}} years',
      source: 'Law 6331, article 11',
    },
    drill: {
      title: 'Drill',
      progress: documentProgress,
      rule: 'One every {{drillIntervalMonths}} months',
      source: emergencyRegulation,
    },
    firefightingTeam: { ...team, title: 'Firefighting team' },
    rescueTeam: { ...team, title: 'Rescue team' },
    protectionTeam: { ...team, title: 'Protection team' },
    firstAidTeam: {
      title: 'First-aiders',
      progress: appointmentProgress,
      rule: 'One per {{employeesPerFirstAider}} employees',
      source: 'First Aid Regulation',
    },
    employeeRepresentative: {
      title: 'Employee representatives',
      progress: appointmentProgress,
      rule: 'The number follows the head count',
      source: 'Law 6331, article 20',
    },
    safetyCommitteeMember: {
      title: 'Safety committee',
      progress: 'Required · members appointed: {{actual}}',
      rule: 'From {{committeeMinEmployeeCount}} employees',
      source: 'Law 6331, article 22',
    },
    basicTraining: {
      title: 'Basic training',
      progress: '{{actual, number}} of {{required, number}} trained',
      rule: 'Every employee, on a {{trainingRenewalYears}}-year cycle',
      source: 'Law 6331, article 17',
    },
    examination: {
      title: 'Health examinations',
      progress: '{{actual, number}} of {{required, number}} examined',
      rule: 'Every employee, on a {{examinationYears}}-year cycle',
      source: 'Law 6331, article 15',
    },
    specialistMinutes: {
      title: 'Safety specialist’s time',
      progress: minuteProgress,
      rule: '{{specialistMinutesPerEmployee}} minutes a month per employee',
      source: 'Occupational Safety Specialists Regulation',
    },
    physicianMinutes: {
      title: 'Physician’s time',
      progress: minuteProgress,
      rule: '{{physicianMinutesPerEmployee}} minutes a month per employee',
      source: 'Workplace Physicians Regulation',
    },
  },
  previousMonthShort: 'last month fell short too',
};
