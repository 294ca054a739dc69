import { systemClock } from './gateways/clock.js';
import { createDirectoryFileStorage } from './gateways/file-storage.js';
import { createSmtpMailer } from './gateways/mailer.js';
import { createUetdsGateway } from './gateways/uetds/gateway.js';
import { createLogger } from './logger.js';
import type { Dependencies } from './runtime.js';
import { readSettings } from './settings.js';

export function createProductionDependencies(): Dependencies {
  const settings = readSettings(process.env);
  return {
    settings,
    logger: createLogger(settings.logLevel),
    clock: systemClock,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    fileStorage: createDirectoryFileStorage(settings.fileStorageDirectory),
    transportGateway: createUetdsGateway(settings.uetdsUrl),
  };
}
