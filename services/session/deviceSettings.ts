import type { DeviceServices } from '@/services/device/types';
import { createId } from '@/utils/ids';

// Smaller differences are network latency.
const CLOCK_TOLERANCE_MS = 5000;

interface ServerClock {
  getNow(): Date;
  setServerTime(serverTime: Date): void;
}

export async function getDeviceId({ settingsStore }: DeviceServices): Promise<string> {
  const storedId = await settingsStore.getItem('deviceId');
  if (storedId) return storedId;
  const deviceId = createId();
  await settingsStore.setItem('deviceId', deviceId);
  return deviceId;
}

/** The offset is stored, so that it also corrects edits made after an offline start. */
export async function loadServerClock({ settingsStore, getDeviceTime }: DeviceServices): Promise<ServerClock> {
  let offsetMs = Number(await settingsStore.getItem('clockOffsetMs'));
  return {
    getNow: () => new Date(getDeviceTime().getTime() + offsetMs),
    setServerTime(serverTime) {
      const measuredOffsetMs = serverTime.getTime() - getDeviceTime().getTime();
      if (Math.abs(measuredOffsetMs - offsetMs) < CLOCK_TOLERANCE_MS) return;
      offsetMs = measuredOffsetMs;
      settingsStore
        .setItem('clockOffsetMs', String(offsetMs))
        .catch((error: unknown) => console.warn('Storing clockOffsetMs failed.', error));
    },
  };
}
