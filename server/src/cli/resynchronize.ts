import { renewRestoreEpoch } from '../modules/maintenance/queries.js';
import { createProductionDependencies } from '../production-dependencies.js';
import { closeRuntime, createRuntime } from '../runtime.js';

const runtime = createRuntime(createProductionDependencies());
try {
  await renewRestoreEpoch(runtime.database);
  console.log('Set a new restore epoch. Every phone downloads its records again at its next sync.');
} finally {
  await closeRuntime(runtime);
}
