import { createHmac } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RetryableError } from '../../http/errors.js';
import type { Runtime } from '../../runtime.js';

const RATE_LIMITS = {
  passwordFailures: { points: 10, duration: 15 * 60, description: '10 wrong passwords per 15 minutes' },
  codeRequests: { points: 5, duration: 60 * 60, description: '5 code requests per hour' },
  // A whole site's shift can sign in from one IP address.
  signInsPerIpAddress: { points: 2000, duration: 15 * 60, description: '2,000 sign-in requests per 15 minutes' },
};

type RateLimitName = keyof typeof RATE_LIMITS;

function createLimiter({ pool }: Runtime, name: RateLimitName): RateLimiterPostgres {
  const { points, duration } = RATE_LIMITS[name];
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration,
  });
}

/** A keyed hash, for values that are too short or too guessable for a plain one. */
export function hashWithSecret({ settings }: Runtime, value: string): string {
  return createHmac('sha256', settings.secretKey).update(value).digest('hex');
}

/** Counts one attempt by `subject`, an e-mail or IP address, and throws 429 past the limit. */
export async function consumeRateLimit(runtime: Runtime, name: RateLimitName, subject: string): Promise<void> {
  try {
    await createLimiter(runtime, name).consume(hashWithSecret(runtime, subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const message = `Exceeded the limit of ${RATE_LIMITS[name].description}.`;
    throw new RetryableError(429, 'rate_limited', message, Math.ceil(rejection.msBeforeNext / 1000));
  }
}

/** Takes back one attempt. Counting first and refunding later keeps parallel attempts within the limit. */
export async function refundRateLimit(runtime: Runtime, name: RateLimitName, subject: string): Promise<void> {
  await createLimiter(runtime, name).reward(hashWithSecret(runtime, subject));
}
