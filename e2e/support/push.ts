import type { PushMessage } from '@/services/push/types';
import type { Phone } from './phone';

/** Calls dev/push-fake.ts, and resolves to every message that it has delivered to this phone. */
export function deliverPushMessages({ page }: Phone): Promise<PushMessage[]> {
  return page.evaluate(() => globalThis.pushFake.deliverStoredNotifications());
}

export async function tapLastPushMessage(phone: Phone): Promise<void> {
  const message = (await deliverPushMessages(phone)).at(-1);
  if (!message) throw new Error('Expected at least one delivered push message.');
  await phone.page.evaluate((tapped) => globalThis.pushFake.openMessage(tapped), message);
}
