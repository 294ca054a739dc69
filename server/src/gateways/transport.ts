import type { Schemas } from '../api.js';

export interface TransportCredentials {
  username: string;
  password: string;
}

/** Identifies the trip that an attempt created, or was about to create if `tripId` is null. */
export interface TripCheckpoint {
  vehiclePlate: string;
  departAt: string;
  tripId: string | null;
}

export interface OutgoingDeclaration {
  id: string;
  trip: Schemas['TransportTrip'];
  loads: Schemas['TransportLoad'][];
  /** Whether ADR 1.1.3.6 exempts the vehicle. */
  isExempt: boolean;
  credentials: TransportCredentials | null;
  /** The last value that an earlier attempt passed to `storeCheckpoint`. */
  checkpoint: TripCheckpoint | null;
  storeCheckpoint(checkpoint: TripCheckpoint): Promise<void>;
}

export interface TransportRefusal {
  error: string;
  failureReason?: Schemas['TransportFailureReason'];
  /** Dotted paths in the declaration's PUT body. */
  missingFields?: string[];
}

export type TransportResult = { remoteRef: string } | TransportRefusal;

export interface TransportGateway {
  /** False while the operator has set no address. */
  isConfigured: boolean;
  /** Throws if the outcome is unknown, as after a timeout. Repeating a call with the same id declares nothing twice. */
  send(declaration: OutgoingDeclaration): Promise<TransportResult>;
}
