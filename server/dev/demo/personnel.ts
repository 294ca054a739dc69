import type { Demo } from './demo.js';
import { seedPeople } from './workforce/people.js';

export async function seedPersonnel(demo: Demo): Promise<void> {
  await seedPeople(demo);
}
