import type { Relay } from '@/server/calls/relay';

/** On one machine or one network, callers reach each other without any server. */
export const directCalls: Relay = () => ({ iceServers: [], iceTransportPolicy: 'all' });
