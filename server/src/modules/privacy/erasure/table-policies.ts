import type { RecordTypeName } from '../../../api.js';

/**
 * What an erasure does to a record of its subject. `anonymize` and `redact` both remove the subject from its text and
 * history; `anonymize` also resets `clearedColumns`, deletes its files and refuses further edits.
 */
export type Treatment = 'delete' | 'anonymize' | 'redact';

export interface OwnershipPolicy {
  table: string;
  /**
   * A row is the subject's if one of these columns holds the id of one of their profiles, or of a record that an
   * earlier policy deletes. The first matching column decides the treatment.
   */
  ownerColumns: Record<string, Treatment>;
  /** Receives a placeholder name. */
  nameColumn?: string;
  clearedColumns?: string[];
  /** The attached files are someone else's, so they stay with an anonymized record. */
  keepsFiles?: boolean;
}

/** The record type that an owner column refers to. `link_id` and `subject_id` refer to several. */
export const REFERENCED_TYPES: Record<string, RecordTypeName> = {
  person_id: 'person',
  owner_id: 'person',
  candidate_id: 'candidate',
  application_id: 'application',
};

/** Tables with records about one person. A table follows those that its foreign keys refer to. */
export const OWNERSHIP_POLICIES: OwnershipPolicy[] = [
  {
    table: 'people',
    ownerColumns: { id: 'anonymize' },
    nameColumn: 'full_name',
    clearedColumns: ['national_id', 'birth_date', 'phone', 'email', 'job_title'],
  },
  {
    table: 'memberships',
    ownerColumns: { id: 'anonymize' },
    nameColumn: 'name',
    clearedColumns: ['phone', 'person_id'],
  },
  { table: 'candidates', ownerColumns: { id: 'delete' } },
  { table: 'applications', ownerColumns: { candidate_id: 'delete' } },
  { table: 'offers', ownerColumns: { application_id: 'delete' } },
  {
    table: 'approval_requests',
    ownerColumns: { application_id: 'delete', person_id: 'anonymize' },
    nameColumn: 'subject_name',
    clearedColumns: ['job_title', 'termination', 'reason'],
    keepsFiles: true,
  },
  { table: 'documents', ownerColumns: { owner_id: 'delete' } },
  { table: 'medical_notes', ownerColumns: { person_id: 'delete' } },
  { table: 'examinations', ownerColumns: { person_id: 'anonymize' }, clearedColumns: ['restrictions'] },
  { table: 'qualifications', ownerColumns: { person_id: 'anonymize' }, clearedColumns: ['number'] },
  { table: 'ppe_issues', ownerColumns: { person_id: 'anonymize' } },
  { table: 'acknowledgements', ownerColumns: { person_id: 'anonymize' } },
  { table: 'attendances', ownerColumns: { person_id: 'anonymize' }, clearedColumns: ['certificate_url'] },
  { table: 'responsibilities', ownerColumns: { person_id: 'anonymize' }, clearedColumns: ['notes', 'letter_url'] },
  { table: 'incidents', ownerColumns: { person_id: 'anonymize' }, clearedColumns: ['photo_urls'] },
  { table: 'tasks', ownerColumns: { link_id: 'redact' } },
  {
    table: 'deletion_requests',
    ownerColumns: { id: 'anonymize', subject_id: 'anonymize' },
    nameColumn: 'subject_name',
    clearedColumns: ['note'],
  },
];

/** Records that belong to nobody, and whose text can name anyone. */
const FREE_TEXT_TABLES = [
  ...['organizations', 'units', 'firms', 'brands', 'trademarks', 'instructions', 'postings', 'contracts', 'visits'],
  ...['actions', 'action_comments', 'risk_analyses', 'risk_items', 'checklists', 'audits', 'measurements'],
  ...['workplace_analyses', 'training_topics', 'trainings', 'emergency_teams', 'emergency_plans', 'drills'],
  ...['work_plan_items', 'materials', 'transport_declarations', 'transport_loads'],
];

/** Rows that copy or accompany a record's text, and follow the decision about that record. */
export const DERIVED_TEXT_TABLES = ['audit_events', 'notifications', 'deadlines', 'files'];

/** Every text, text array and JSON column of these is searched, so a new column needs no entry here. */
export const SEARCHED_TABLES = [
  ...OWNERSHIP_POLICIES.map(({ table }) => table),
  ...FREE_TEXT_TABLES,
  ...DERIVED_TEXT_TABLES,
];

/** Tables of an organization that hold only ids, codes, numbers or ciphertext. */
const ID_ONLY_TABLES = [
  ...['accident_mails', 'approval_policies', 'certificate_counters', 'emergency_team_members', 'file_attachments'],
  ...['notification_settings', 'transport_credentials', 'worked_hours', 'score_snapshots'],
  ...['medical_note_readers', 'medical_note_subscriptions'],
];

/** In these an erased member's user id is replaced. */
export const ORGANIZATION_TABLES = [...SEARCHED_TABLES, ...ID_ONLY_TABLES];
