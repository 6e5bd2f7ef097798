import '@expo/metro-runtime';
import '@/services/intl';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Root } from '@/components/navigation/Root';
import { nativeParts } from '@/dev/nativeParts';
import { fakeHealthSource } from '@/dev/standIns/healthSource';
import { createFakeStore } from '@/dev/store/fakeStore';
import { ledgerOfSignedInLogin } from '@/dev/store/ledger';
import { StoreControl } from '@/dev/store/StoreControl';
import type { Services } from '@/services/services';
import { signInWithBrowser } from '@/services/signIn';
import { phoneZone } from '@/services/zone';

const now = (): Date => new Date();
const parts = nativeParts();
const store = createFakeStore(ledgerOfSignedInLogin(parts.secrets), now, randomUUID);

const services: Services = {
  ...parts,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000',
  now,
  phoneZone,
  signInWithProvider: signInWithBrowser,
  billing: store,
  healthSource: fakeHealthSource(now()),
};

// In the preview the provider answers in a pop-up, which hands the result to its opener.
maybeCompleteAuthSession();

registerRootComponent(() => (
  <>
    <Root services={services} />
    <StoreControl store={store} />
  </>
));
