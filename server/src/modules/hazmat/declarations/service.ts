import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { ConflictError, ValidationError } from '../../../http/errors.js';
import { enqueueJob } from '../../../jobs/queries.js';
import type { WriteContext } from '../../../sync/context.js';
import { applyCommand, deleteRecord, getEditableRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { listLoads } from './loads.js';
import { declarationType, replaceLoads, upsertDeclaration } from './queries.js';
import { sendDeclarationJob } from './send-job.js';
import { updateCancellation, updateToDraft, updateToQueued } from './status-queries.js';

type Declaration = Schemas['TransportDeclaration'];

const TURKISH_PLATE_PATTERN = /^(\d{2})([A-Z]{1,3})(\d{2,5})$/;

/** Groups a Turkish plate as `41 ABC 123`. A foreign plate keeps its own grouping. */
function normalizePlate(plate: string): string {
  const upperCasePlate = plate.trim().toUpperCase();
  const groups = TURKISH_PLATE_PATTERN.exec(upperCasePlate.replace(/[ -]/g, ''));
  return groups ? groups.slice(1).join(' ') : upperCasePlate;
}

function requireUnlocked({ id, status }: Declaration): void {
  if (status === 'draft' || status === 'rejected') return;
  throw new ConflictError('declaration_locked', `Declaration ${id} has status ${status}; expected draft or rejected.`);
}

function getWritableDeclaration(context: WriteContext, id: string): Promise<Declaration> {
  requirePermission(context.member, 'transportDeclaration:write');
  return getEditableRecord(context, declarationType, id);
}

async function getUnlockedDeclaration(context: WriteContext, id: string): Promise<Declaration> {
  const declaration = await getWritableDeclaration(context, id);
  requireUnlocked(declaration);
  return declaration;
}

export async function saveDeclaration(
  context: WriteContext,
  id: string,
  input: Schemas['TransportDeclarationInput'],
): Promise<Saved<Declaration>> {
  requirePermission(context.member, 'transportDeclaration:write');
  await requireWritableUnit(context, input.unitId);
  if (input.arriveAt && Date.parse(input.arriveAt) <= Date.parse(input.departAt)) {
    throw new ValidationError({
      field: 'arriveAt',
      code: 'arrival_before_departure',
      message: 'must be after departAt',
    });
  }
  const vehiclePlate = normalizePlate(input.vehiclePlate);
  const trailerPlate = input.trailerPlate && normalizePlate(input.trailerPlate);

  return saveRecord(context, declarationType, id, input, async (edit, existing) => {
    if (existing) requireUnlocked(existing);
    await upsertDeclaration(context, edit, { ...input, vehiclePlate, trailerPlate });
    await replaceLoads(context, id, listLoads(input));
  });
}

export async function deleteDeclaration(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'transportDeclaration:write');
  await deleteRecord(context, declarationType, id, requireUnlocked);
}

export async function queueDeclaration(context: WriteContext, id: string): Promise<Declaration> {
  const declaration = await getUnlockedDeclaration(context, id);
  if (declaration.isDeclaredByCarrier) {
    throw new ConflictError('declared_by_carrier', `Declaration ${id} has isDeclaredByCarrier set.`);
  }
  await enqueueJob(context, sendDeclarationJob, id);
  return applyCommand(context, declarationType, declaration, 'send', () => updateToQueued(context, id));
}

export async function markCarrierDeclared(context: WriteContext, id: string): Promise<Declaration> {
  const declaration = await getUnlockedDeclaration(context, id);
  return applyCommand(context, declarationType, declaration, 'markCarrierDeclared', () =>
    updateToDraft(context, id, { isDeclaredByCarrier: true }),
  );
}

export async function unmarkCarrierDeclared(context: WriteContext, id: string): Promise<Declaration> {
  const declaration = await getUnlockedDeclaration(context, id);
  if (!declaration.isDeclaredByCarrier) return declaration;
  return applyCommand(context, declarationType, declaration, 'unmarkCarrierDeclared', () =>
    updateToDraft(context, id, { isDeclaredByCarrier: false }),
  );
}

/** Records a cancellation that was made in the transport system. The gateway is not called. */
export async function markCancelled(context: WriteContext, id: string): Promise<Declaration> {
  const declaration = await getWritableDeclaration(context, id);
  const { status, isCancelled } = declaration;
  if (status !== 'sent') {
    throw new ConflictError('declaration_not_sent', `Declaration ${id} has status ${status}; expected sent.`);
  }
  if (isCancelled) return declaration;
  return applyCommand(context, declarationType, declaration, 'markCancelled', () =>
    updateCancellation(context, id, true),
  );
}

export async function unmarkCancelled(context: WriteContext, id: string): Promise<Declaration> {
  const declaration = await getWritableDeclaration(context, id);
  if (!declaration.isCancelled) return declaration;
  return applyCommand(context, declarationType, declaration, 'unmarkCancelled', () =>
    updateCancellation(context, id, false),
  );
}
