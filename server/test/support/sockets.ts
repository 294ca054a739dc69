import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { getTestServer } from './test-server.js';

export function openSocket(token: string, url = getTestServer().url): Socket {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false });
  onTestFinished(() => void socket.disconnect());
  return socket;
}

export function waitForEvent(socket: Socket, eventName: string): Promise<unknown> {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
