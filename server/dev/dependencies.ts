import { systemClock } from '../src/gateways/clock.js';
import { createDirectoryFileStorage } from '../src/gateways/file-storage.js';
import type { Mailer } from '../src/gateways/mailer.js';
import { createLogger } from '../src/logger.js';
import type { Dependencies } from '../src/runtime.js';
import { fakeTransportGateway } from '../test/transport-fake.js';

interface DevSettings {
  databaseUrl: string;
  host: string;
  port: number;
  fileStorageDirectory: string;
}

const terminalMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`Mail to ${to}: ${subject}\n  ${text.replace(/\s+/g, ' ')}`);
  },
};

export function createDevDependencies({ fileStorageDirectory, ...settings }: DevSettings): Dependencies {
  return {
    settings: { ...settings, secretKey: '0'.repeat(64), trustedProxyCount: 0 },
    logger: createLogger('warn'),
    clock: systemClock,
    mailer: terminalMailer,
    fileStorage: createDirectoryFileStorage(fileStorageDirectory),
    transportGateway: fakeTransportGateway,
  };
}
