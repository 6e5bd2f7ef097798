import '@expo/metro-runtime';
import '@/services/intl';
import { registerRootComponent } from 'expo';
import { Root } from '@/components/navigation/Root';
import { SystemDateTimeInput } from '@/services/DateTimeInput';
import { secureApiUrl } from '@/services/apiUrl';
import { secureStore } from '@/services/secrets';
import type { Services } from '@/services/services';
import { signInWithBrowser } from '@/services/signIn';
import { phoneZone } from '@/services/zone';
import * as devices from '@/wiring/devices/phone';
import * as logging from '@/wiring/logging/phone';
import * as video from '@/wiring/video/phone';
import * as trends from '@/wiring/trends/phone';
import { shareDownload } from '@/services/download';

const services: Services = {
  apiUrl: secureApiUrl(process.env.EXPO_PUBLIC_API_URL),
  now: () => new Date(),
  phoneZone,
  secrets: secureStore,
  billing: null,
  shareDownload,
  signInWithProvider: signInWithBrowser,
  DateTimeInput: SystemDateTimeInput,
  ...logging.services,
  ...devices.services,
  ...video.services,
  ...trends.services,
};

registerRootComponent(() => <Root services={services} />);
