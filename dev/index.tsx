import '@expo/metro-runtime';
import '@/services/intl';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Root } from '@/components/navigation/Root';
import { isPreview } from '@/dev/platform';
import { BrowserDateTimeInput } from '@/dev/standIns/BrowserDateTimeInput';
import { plainSecrets } from '@/dev/standIns/secrets';
import { SystemDateTimeInput } from '@/services/DateTimeInput';
import { secureStore } from '@/services/secrets';
import type { Services } from '@/services/services';
import { signInWithBrowser } from '@/services/signIn';
import { phoneZone } from '@/services/zone';
import * as devices from '@/wiring/devices/dev';
import * as logging from '@/wiring/logging/dev';
import { randomUUID } from 'expo-crypto';
import { createFakeStore } from '@/dev/store/fakeStore';
import { ledgerOfSignedInLogin } from '@/dev/store/ledger';
import { StoreControl } from '@/dev/store/StoreControl';
import * as video from '@/wiring/video/dev';
import * as trends from '@/wiring/trends/dev';
import { shareDownload } from '@/services/download';
import { saveInBrowser } from '@/dev/standIns/download';

const now = (): Date => new Date();
const secrets = isPreview ? plainSecrets : secureStore;
const store = createFakeStore(ledgerOfSignedInLogin(secrets), now, randomUUID);

const services: Services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? window.location.origin,
  now,
  phoneZone,
  secrets,
  billing: store,
  shareDownload: isPreview ? saveInBrowser : shareDownload,
  signInWithProvider: signInWithBrowser,
  DateTimeInput: isPreview ? BrowserDateTimeInput : SystemDateTimeInput,
  ...logging.services,
  ...devices.services,
  ...video.services,
  ...trends.services,
};

// In the preview the provider answers in a pop-up, which hands the result to its opener.
maybeCompleteAuthSession();

registerRootComponent(() => (
  <>
    <Root services={services} />
    <StoreControl store={store} />
  </>
));
