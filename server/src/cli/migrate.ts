import { cleanEnv, url } from 'envalid';
import { migrateDatabase } from '../database/migrations.js';

const { DATABASE_URL } = cleanEnv(process.env, { DATABASE_URL: url() });
const migrationNames = await migrateDatabase(DATABASE_URL);
console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}.` : 'No pending migrations.');
