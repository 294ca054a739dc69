import type { Schemas } from './api.js';

/** The only table of legal figures. The app receives it with the account. */
export const REGULATIONS: Schemas['Regulations'] = {
  checkedOn: '2027-01',

  // ADR 1.1.3.6.
  adr: {
    maxExemptPoints: 1000,
    categoryMultipliers: { 1: 50, 2: 3, 3: 1, 4: 0 },
    reducedMultiplier: 20,
    reducedMultiplierUnNumbers: ['0081', '0082', '0084', '0241', '0331', '0332', '0482', '1005', '1017'],
  },

  // Law 5510, article 13.
  accidentNoticeBusinessDays: 3,

  // Law 6331 and its regulations.
  drillIntervalMonths: 12,
  hazardClasses: {
    low: {
      hazardClass: 'low',
      firstTrainingHours: 8,
      repeatTrainingHours: 8,
      trainingRenewalYears: 3,
      riskReviewYears: 6,
      examinationYears: 5,
      employeesPerTeamMember: 50,
      employeesPerFirstAider: 20,
      specialistMinutesPerEmployee: 10,
      physicianMinutesPerEmployee: 5,
    },
    hazardous: {
      hazardClass: 'hazardous',
      firstTrainingHours: 12,
      repeatTrainingHours: 8,
      trainingRenewalYears: 2,
      riskReviewYears: 4,
      examinationYears: 3,
      employeesPerTeamMember: 40,
      employeesPerFirstAider: 15,
      specialistMinutesPerEmployee: 20,
      physicianMinutesPerEmployee: 10,
    },
    veryHazardous: {
      hazardClass: 'veryHazardous',
      firstTrainingHours: 16,
      repeatTrainingHours: 8,
      trainingRenewalYears: 1,
      riskReviewYears: 2,
      examinationYears: 1,
      employeesPerTeamMember: 30,
      employeesPerFirstAider: 10,
      specialistMinutesPerEmployee: 40,
      physicianMinutesPerEmployee: 15,
    },
  },
};
