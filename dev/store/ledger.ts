import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { readKeptSession } from '@/context/session';
import { purchaseSchema } from '@/core/billing/purchase';
import type { Ledger } from '@/dev/store/fakeStore';
import type { Secrets } from '@/services/secrets';
import { parseStored } from '@/storage/json';

/** Gives each test login a store account of its own, which lasts through reloads. */
export function ledgerOfSignedInLogin(secrets: Secrets): Ledger {
  const key = async (): Promise<string> => `fake-store/${(await readKeptSession(secrets))?.userId}`;
  return {
    read: async () =>
      parseStored(await AsyncStorage.getItem(await key()), z.array(purchaseSchema)) ?? [],
    write: async (charges) => AsyncStorage.setItem(await key(), JSON.stringify(charges)),
  };
}
