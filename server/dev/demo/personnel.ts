import type { Demo } from './demo.js';
import { seedPeople } from './workforce/people.js';
import { seedDocuments, seedEquipment, seedInstructions, seedQualifications } from './workforce/records.js';

export async function seedPersonnel(demo: Demo): Promise<void> {
  await seedPeople(demo);
  await seedQualifications(demo);
  await seedEquipment(demo);
  await seedInstructions(demo);
  await seedDocuments(demo);
}
