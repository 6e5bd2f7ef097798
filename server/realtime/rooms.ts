import type { Server } from 'socket.io';
import { hashToken } from '@/server/accounts/sessions';

/** Every socket of one user, on any instance. */
export function userRoom(userId: string): string {
  return `user:${userId}`;
}

export function sessionRoom(token: string): string {
  return `session:${hashToken(token)}`;
}

/** Makes these users' open apps read again whatever they hold under a query key. */
export function announceChange(io: Server, userIds: string[], key: string): void {
  // With no rooms named, Socket.IO would tell everyone.
  if (userIds.length > 0) io.to(userIds.map(userRoom)).emit('changed', key);
}
