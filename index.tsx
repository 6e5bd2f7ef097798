import '@expo/metro-runtime';
import '@/services/intl';
import { registerRootComponent } from 'expo';
import { Root } from '@/components/navigation/Root';
import { secureApiUrl } from '@/services/apiUrl';
import { emptyCache } from '@/services/cache';
import { phoneCalling } from '@/services/calling';
import { SystemDateTimeInput } from '@/services/DateTimeInput';
import { shareDownload } from '@/services/download';
import { phoneHealthSource } from '@/services/health/phoneHealthSource';
import { mediaFolderOf } from '@/services/mediaFiles';
import { sharePdf } from '@/services/pdf';
import { pickDocument } from '@/services/pickFile';
import { localPush } from '@/services/push';
import { startRecording } from '@/services/recorder';
import { secureStore } from '@/services/secrets';
import type { Services } from '@/services/services';
import { signInWithBrowser } from '@/services/signIn';
import { phoneZone } from '@/services/zone';

const now = (): Date => new Date();

const services: Services = {
  apiUrl: secureApiUrl(process.env.EXPO_PUBLIC_API_URL),
  now,
  phoneZone,
  secrets: secureStore,
  billing: null,
  shareDownload,
  signInWithProvider: signInWithBrowser,
  DateTimeInput: SystemDateTimeInput,
  push: localPush,
  healthSource: phoneHealthSource(now, phoneZone),
  calling: phoneCalling,
  startRecording,
  mediaFolderOf,
  emptyCache,
  pickFile: pickDocument,
  sharePdf,
};

registerRootComponent(() => <Root services={services} />);
