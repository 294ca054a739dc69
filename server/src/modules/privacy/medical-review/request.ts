import { listMembers } from '../../../access/members.js';
import type { WriteContext } from '../../../sync/context.js';
import { medicalNoteType } from '../../health/medical-notes/queries.js';
import { notifyMembers } from '../../notifications/service.js';
import type { TextMatch } from '../erasure/plan.js';
import { listMatchedTexts } from '../erasure/redaction.js';
import { addPendingRedactions, findReadableNoteId } from './queries.js';

async function notifyReaders(context: WriteContext, noteIds: string[]): Promise<void> {
  for (const physician of await listMembers(context, { roles: ['physician'] })) {
    const noteId = await findReadableNoteId(context, physician, noteIds);
    if (!noteId) continue;
    notifyMembers(context, {
      recipients: { userIds: [physician.userId] },
      category: 'medicalReview',
      // With any other link type, an erasure preview could find this notification, which shows that a note matched.
      link: { type: medicalNoteType, id: noteId },
      text: {
        en: {
          title: 'Medical notes to review',
          body: 'Your notes may name someone whose data was deleted at their request.',
        },
        tr: {
          title: 'İncelenecek tıbbi notlar var',
          body: 'Talebi üzerine verileri silinen bir kişi notlarınızda geçiyor olabilir.',
        },
      },
    });
  }
}

/** Asks the readers of the notes in `matches` to decide on the matched texts. Resolves to the matches of deleted notes. */
export async function requestMedicalReview(context: WriteContext, matches: TextMatch[]): Promise<TextMatch[]> {
  const redactions = matches.flatMap(({ recordId, values, pattern }) =>
    listMatchedTexts(values, pattern).map((text) => ({ noteId: recordId, text })),
  );
  const noteIds = await addPendingRedactions(context, redactions);
  await notifyReaders(context, noteIds);
  const noteIdSet = new Set(noteIds);
  return matches.filter(({ recordId }) => !noteIdSet.has(recordId));
}
