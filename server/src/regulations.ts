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

  privacy: { responseDays: 30, healthRetentionYears: 15, socialSecurityRetentionYears: 10 },

  // Notice: Law 4857, article 17. Exit notice: Law 5510.
  employment: {
    noticePeriods: [
      { minServiceMonths: 0, weeks: 2 },
      { minServiceMonths: 6, weeks: 4 },
      { minServiceMonths: 18, weeks: 6 },
      { minServiceMonths: 36, weeks: 8 },
    ],
    noticeReasons: ['resignation', 'dismissal'],
    exitNoticeDays: 10,
  },

  // Law 5510, article 13.
  accidentNoticeBusinessDays: 3,

  // The method of SGK's annual statistics.
  accidentRates: { referenceHours: 1_000_000, daysPerDeath: 7500, daysPerIncapacityDegree: 75 },

  // The law prescribes no scale. These are the ones in common use, and the only figures here that block a write.
  riskScales: {
    matrix: {
      likelihood: [1, 2, 3, 4, 5],
      frequency: [],
      severity: [1, 2, 3, 4, 5],
      bands: [
        { level: 'high', minScore: 15, isActionRequired: true },
        { level: 'medium', minScore: 8, isActionRequired: false },
        { level: 'low', minScore: 0, isActionRequired: false },
      ],
    },
    fineKinney: {
      likelihood: [0.1, 0.2, 0.5, 1, 3, 6, 10],
      frequency: [0.5, 1, 2, 3, 6, 10],
      severity: [1, 3, 7, 15, 40, 100],
      bands: [
        { level: 'veryHigh', minScore: 401, isActionRequired: true },
        { level: 'high', minScore: 200, isActionRequired: true },
        { level: 'substantial', minScore: 70, isActionRequired: false },
        { level: 'possible', minScore: 20, isActionRequired: false },
        { level: 'acceptable', minScore: 0, isActionRequired: false },
      ],
    },
  },

  // Law 6769, article 23.
  trademarkTermYears: 10,

  // Law 6331 and its regulations.
  inductionHours: 2,
  drillIntervalMonths: 12,
  representativeBands: [
    { minEmployeeCount: 2, representativeCount: 1 },
    { minEmployeeCount: 51, representativeCount: 2 },
    { minEmployeeCount: 101, representativeCount: 3 },
    { minEmployeeCount: 501, representativeCount: 4 },
    { minEmployeeCount: 1001, representativeCount: 5 },
    { minEmployeeCount: 2001, representativeCount: 6 },
  ],
  committeeMinEmployeeCount: 50,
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
