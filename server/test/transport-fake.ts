import type { TransportGateway } from '../src/gateways/transport.js';

const MIN_UN_NUMBER = '0004';
const MAX_UN_NUMBER = '3560';
const TURKISH_PLATE_PATTERN = /^(0[1-9]|[1-7]\d|8[01]) [A-Z]{1,3} \d{2,5}$/;

/** Accepts a declaration with a Turkish plate and UN numbers in the assigned range, and refuses the rest. */
export const fakeTransportGateway: TransportGateway = {
  isConfigured: true,
  async send({ id, trip, loads }) {
    if (!TURKISH_PLATE_PATTERN.test(trip.vehiclePlate)) {
      return { error: `Vehicle ${trip.vehiclePlate} is not on the carrier's licence.` };
    }
    const unknownLoad = loads.find(({ unNumber }) => unNumber < MIN_UN_NUMBER || unNumber > MAX_UN_NUMBER);
    if (unknownLoad) return { error: `UN ${unknownLoad.unNumber} is not in the list of dangerous goods.` };
    // Derived from the id, so that a repeated call returns the same reference.
    return { remoteRef: String(Number.parseInt(id.slice(-10), 16)) };
  },
};
