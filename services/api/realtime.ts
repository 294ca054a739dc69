import { io } from 'socket.io-client';
import type { RealtimeOptions } from '@/services/device/types';

const RECONNECT_DELAY_MS = 5000;

export function connectRealtime({ serverUrl, token, onChanges, onConnectionChange }: RealtimeOptions): () => void {
  const socket = io(serverUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  socket.on('changesAvailable', ({ orgId }: { orgId: string }) => onChanges(orgId));
  socket.on('connect', onConnectionChange);
  // socket.io reconnects by itself, except after the server closed or refused the socket.
  socket.on('disconnect', () => {
    onConnectionChange();
    if (!socket.active) socket.connect();
  });
  socket.on('connect_error', () => {
    if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  });

  return () => {
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
  };
}
