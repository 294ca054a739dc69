import { cleanEnv, host, makeValidator, num, port, str, url } from 'envalid';

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  secretKey: string;
  trustedProxyCount: number;
}

interface ProductionSettings extends Settings {
  smtpUrl: string;
  mailFrom: string;
  fileStorageDirectory: string;
  logLevel: string;
  uetdsUrl: string | undefined;
}

const hexKey = makeValidator((value) => {
  if (!/^[0-9a-f]{64}$/i.test(value)) throw new Error('Expected 64 hex digits.');
  return value;
});

const nonEmptyText = makeValidator((value) => {
  if (value.trim() === '') throw new Error('Expected a value.');
  return value;
});

/** Exits the process, listing every missing or invalid variable, unless all are valid. */
export function readSettings(environment: NodeJS.ProcessEnv): ProductionSettings {
  const variables = cleanEnv(environment, {
    DATABASE_URL: url(),
    HOST: host(),
    PORT: port(),
    SMTP_URL: url(),
    MAIL_FROM: nonEmptyText(),
    FILE_STORAGE_DIRECTORY: nonEmptyText(),
    SECRET_KEY: hexKey(),
    UETDS_URL: url({ default: undefined }),
    TRUSTED_PROXY_COUNT: num({ default: 0 }),
    LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
  });
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    fileStorageDirectory: variables.FILE_STORAGE_DIRECTORY,
    secretKey: variables.SECRET_KEY,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    uetdsUrl: variables.UETDS_URL,
  };
}
