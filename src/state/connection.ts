import { create } from 'zustand';

/** `unreachable`: the phone has a network, but that network does not reach the service. */
export type Connection = 'online' | 'offline' | 'unreachable';

export const useConnection = create<Connection>(() => 'online');
