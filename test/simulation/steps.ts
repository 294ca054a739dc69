import fc from 'fast-check';
import { FAULT_KINDS, FAULT_TARGETS } from './faultyNetwork';

export const PHONE_ROLES = ['safety', 'safety', 'safety', 'field', 'field'] as const;
export const UNIT_COUNT = 2;

const YEAR_MS = 365 * 86_400_000;
const unitIndex = fc.nat(UNIT_COUNT - 1);
const recordIndex = fc.nat(2);

function defineStep<Name extends string, Fields extends object>(
  name: Name,
  weight: number,
  fields: fc.Arbitrary<Fields>,
) {
  const arbitrary = fc
    .tuple(fc.nat(PHONE_ROLES.length - 1), fields)
    .map(([phoneIndex, values]) => ({ name, phoneIndex, ...values }));
  return { weight, arbitrary };
}

// Each save carries its own chance of a fault or a kill, so that most of them hit a write in flight.
const interference = {
  fault: fc.option(fc.record({ kind: fc.constantFrom(...FAULT_KINDS), target: fc.constantFrom(...FAULT_TARGETS) }), {
    freq: 3,
  }),
  killAfterStatementCount: fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.integer({ min: 1, max: 40 }) },
  ),
};

const step = fc.oneof(
  defineStep('create', 4, fc.record({ ...interference, unitIndex, hasPhoto: fc.boolean() })),
  defineStep('edit', 8, fc.record({ ...interference, recordIndex, hasPhoto: fc.boolean() })),
  defineStep('delete', 1, fc.record({ ...interference, recordIndex })),
  defineStep('setOnline', 5, fc.record({ isOnline: fc.constantFrom(false, false, true) })),
  defineStep('restart', 1, fc.constant({})),
  defineStep('setClock', 1, fc.record({ offsetMs: fc.constantFrom(-YEAR_MS, 0, YEAR_MS) })),
  defineStep('setScope', 1, fc.record({ unitIndex: fc.option(unitIndex) })),
  defineStep('setModule', 1, fc.record({ isEnabled: fc.boolean() })),
);

export const stepSequence = fc.noBias(fc.array(step, { minLength: 10, maxLength: 30, size: 'max' }));

export type Step = ReturnType<typeof step.generate>['value'];
