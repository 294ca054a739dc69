import fc from 'fast-check';
import { type Fault, FAULT_KINDS, FAULT_TARGETS } from './faultyNetwork';

export const PHONE_ROLES = ['safety', 'safety', 'safety', 'field', 'field'] as const;
export const UNIT_COUNT = 2;

const YEAR_MS = 365 * 86_400_000;
const RECORD_TYPES = ['incident', 'action', 'riskItem'] as const;
const ATTENDANCE_OPERATIONS = ['add', 'markPresent', 'markAbsent', 'delete'] as const;
const RESTRICTIONS = ['unitScope', 'hrRole', 'hazmatRole', 'disabledModule'] as const;

export type Restriction = (typeof RESTRICTIONS)[number];

type WriteKind =
  | { type: (typeof RECORD_TYPES)[number]; operation: 'create' | 'edit' | 'delete' }
  | { type: 'action'; operation: 'start' | 'complete' }
  | { type: 'attendance'; operation: (typeof ATTENDANCE_OPERATIONS)[number] };

export interface Interference {
  fault: Fault | null;
  killAfterStatementCount: number | null;
}

export type SaveStep = WriteKind &
  Interference & {
    name: 'save';
    /** Selects the record, or a new action's incident. Null selects the one that the phone created last. */
    recordIndex: number | null;
    unitIndex: number;
    /** Adds a photo to an incident, or a further action to a risk item. */
    hasAttachment: boolean;
  };

type PhoneStep =
  | SaveStep
  | { name: 'setOnline'; isOnline: boolean }
  | { name: 'setClock'; offsetMs: number }
  | { name: 'narrowAccess'; restriction: Restriction }
  /** Narrows the member's access, syncs the phone, and restores the access. */
  | ({ name: 'interruptAccess'; restriction: Restriction } & Interference)
  | { name: 'restoreAccess' | 'restart' | 'reconnectAll' | 'retryRefused' | 'discardRefused' };

export type Step = PhoneStep & { phoneIndex: number };

const anyPhoneIndex = fc.nat(PHONE_ROLES.length - 1);
const safetyPhoneIndex = fc.nat(PHONE_ROLES.lastIndexOf('safety'));
const safetyPhonePair = fc.tuple(safetyPhoneIndex, safetyPhoneIndex).filter(([first, second]) => first !== second);
const anyRecordIndex = fc.option(fc.nat(2), { freq: 3 });
const unitIndex = fc.nat(UNIT_COUNT - 1);
const recordType = fc.constantFrom(...RECORD_TYPES);
const restriction = fc.constantFrom(...RESTRICTIONS);

// Each save carries its own chance of a fault or a kill, so that most of them hit a write in flight.
const interference = {
  fault: fc.option(
    fc.record({ kind: fc.constantFrom(...FAULT_KINDS), target: fc.constantFrom('write', ...FAULT_TARGETS) }),
    {
      freq: 3,
    },
  ),
  killAfterStatementCount: fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.integer({ min: 1, max: 40 }) },
  ),
};

const disconnection = fc.constant<PhoneStep>({ name: 'setOnline', isOnline: false });
const connection = fc.constant<PhoneStep>({ name: 'setOnline', isOnline: true });
const reconnection = fc.constant<PhoneStep>({ name: 'reconnectAll' });
const retry = fc.constant<PhoneStep>({ name: 'retryRefused' });
const accessInterruption = fc.record({ name: fc.constant('interruptAccess'), restriction, ...interference });

function defineSave(kind: WriteKind, recordIndex: number | null = null): fc.Arbitrary<PhoneStep> {
  return fc
    .record({ ...interference, unitIndex, hasAttachment: fc.boolean() })
    .map((fields) => ({ name: 'save', ...kind, recordIndex, ...fields }));
}

function defineSaveOfAnyRecord(kind: fc.Arbitrary<WriteKind>): fc.Arbitrary<PhoneStep> {
  return fc.tuple(kind, anyRecordIndex).chain((parameters) => defineSave(...parameters));
}

function defineSequence(phoneIndex: number, steps: fc.Arbitrary<PhoneStep>[]): fc.Arbitrary<Step[]> {
  return fc.tuple(...steps).map((values) => values.map((step) => ({ ...step, phoneIndex })));
}

const recordWrite = fc.record({ type: recordType, operation: fc.constantFrom('create', 'edit', 'edit', 'delete') });
const incidentSave = fc.record({ type: fc.constant('incident'), operation: fc.constantFrom('create', 'edit', 'edit') });
const actionCommand = fc.record({ type: fc.constant('action'), operation: fc.constantFrom('start', 'complete') });
const attendanceWrite = fc.record({
  type: fc.constant('attendance'),
  operation: fc.constantFrom(...ATTENDANCE_OPERATIONS),
});

const anyStep: fc.Arbitrary<PhoneStep> = fc.oneof(
  { weight: 6, arbitrary: defineSaveOfAnyRecord(incidentSave) },
  { weight: 7, arbitrary: defineSaveOfAnyRecord(recordWrite) },
  { weight: 2, arbitrary: defineSaveOfAnyRecord(actionCommand) },
  { weight: 2, arbitrary: defineSaveOfAnyRecord(attendanceWrite) },
  {
    weight: 5,
    arbitrary: fc.record({ name: fc.constant('setOnline'), isOnline: fc.constantFrom(false, false, true) }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ name: fc.constant('setClock'), offsetMs: fc.constantFrom(-YEAR_MS, 0, YEAR_MS) }),
  },
  { weight: 2, arbitrary: fc.record({ name: fc.constant('narrowAccess'), restriction }) },
  { weight: 1, arbitrary: accessInterruption },
  {
    weight: 5,
    arbitrary: fc.record({ name: fc.constantFrom('restoreAccess', 'restart', 'retryRefused', 'discardRefused') }),
  },
);

const singleStep = anyPhoneIndex.chain((phoneIndex) => defineSequence(phoneIndex, [anyStep]));

/** Saves offline. The queue then stays, or meets narrowed access, after which the user may respond to the refusal. */
function defineOfflineSaves(
  phoneIndex: number,
  saves: fc.Arbitrary<PhoneStep>[],
  response: fc.Arbitrary<PhoneStep>,
): fc.Arbitrary<Step[]> {
  return fc.oneof(
    defineSequence(phoneIndex, [disconnection, ...saves]),
    defineSequence(phoneIndex, [disconnection, ...saves, accessInterruption]),
    defineSequence(phoneIndex, [disconnection, ...saves, accessInterruption, connection, response]),
  );
}

/** Creates a record, raises an action from it, and starts and completes the action. */
function defineActionWorkflow(phoneIndex: number, type: 'incident' | 'riskItem'): fc.Arbitrary<Step[]> {
  const edit = defineSave({ type, operation: 'edit' });
  const saves = [
    defineSave({ type, operation: 'create' }),
    // A risk item's own requests create its actions.
    type === 'riskItem' ? edit : defineSave({ type: 'action', operation: 'create' }),
    defineSave({ type: 'action', operation: 'start' }),
    defineSave({ type: 'action', operation: 'complete' }),
  ];
  return defineOfflineSaves(phoneIndex, saves, fc.oneof(edit, edit, defineSave({ type, operation: 'delete' }), retry));
}

/** Two phones save offline, and reconnect at the same time. */
function defineRace(
  firstSaves: fc.Arbitrary<PhoneStep>[],
  secondSaves: fc.Arbitrary<PhoneStep>[],
): fc.Arbitrary<Step[]> {
  return safetyPhonePair
    .chain(([firstIndex, secondIndex]) =>
      fc.tuple(
        defineSequence(firstIndex, [disconnection, ...firstSaves]),
        defineSequence(secondIndex, [disconnection, ...secondSaves, reconnection]),
      ),
    )
    .map((sequences) => sequences.flat());
}

const editRace = fc
  .tuple(recordType, fc.constantFrom('delete', 'edit'))
  .chain(([type, operation]) =>
    defineRace([defineSave({ type, operation }, 0)], [defineSave({ type, operation: 'edit' }, 0)]),
  );

/** One phone or two write the same attendance row several times. */
const attendanceScenario = fc.tuple(safetyPhoneIndex, unitIndex).chain(([phoneIndex, personIndex]) => {
  const save = attendanceWrite.chain((kind) => defineSave(kind, personIndex));
  return fc.oneof(defineRace([save, save], [save, save]), defineOfflineSaves(phoneIndex, [save, save, save], retry));
});

const scenario = fc.oneof(
  { weight: 14, arbitrary: singleStep },
  { weight: 1, arbitrary: anyPhoneIndex.chain((phoneIndex) => defineActionWorkflow(phoneIndex, 'incident')) },
  { weight: 1, arbitrary: safetyPhoneIndex.chain((phoneIndex) => defineActionWorkflow(phoneIndex, 'riskItem')) },
  { weight: 1, arbitrary: editRace },
  { weight: 1, arbitrary: attendanceScenario },
);

export const stepSequence = fc.noBias(
  fc.array(scenario, { minLength: 8, maxLength: 18, size: 'max' }).map((scenarios) => scenarios.flat()),
);
