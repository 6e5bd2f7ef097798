/* eslint-disable @typescript-eslint/no-require-imports -- Those modules throw when loaded anywhere else. */
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { BrowserDateTimeInput } from '@/dev/standIns/BrowserDateTimeInput';
import { browserCalling, expoGoCalling } from '@/dev/standIns/calling';
import { saveInBrowser } from '@/dev/standIns/download';
import { storedMediaFolderOf } from '@/dev/standIns/mediaFiles';
import { openForPrinting } from '@/dev/standIns/pdf';
import { pickBrowserFile } from '@/dev/standIns/pickFile';
import { createTickingPush } from '@/dev/standIns/push';
import { startSilentRecording } from '@/dev/standIns/recorder';
import { plainSecrets } from '@/dev/standIns/secrets';
import { emptyCache } from '@/services/cache';
import { SystemDateTimeInput } from '@/services/DateTimeInput';
import { shareDownload } from '@/services/download';
import { mediaFolderOf } from '@/services/mediaFiles';
import { sharePdf } from '@/services/pdf';
import { pickDocument } from '@/services/pickFile';
import { secureStore } from '@/services/secrets';
import type { Services } from '@/services/services';

type NativeParts = Omit<
  Services,
  'apiUrl' | 'now' | 'phoneZone' | 'signInWithProvider' | 'billing' | 'healthSource'
>;

const ON_ANY_PHONE = {
  secrets: secureStore,
  DateTimeInput: SystemDateTimeInput,
  mediaFolderOf,
  emptyCache,
  pickFile: pickDocument,
  shareDownload,
  sharePdf,
};

function inPreview(): NativeParts {
  return {
    secrets: plainSecrets,
    DateTimeInput: BrowserDateTimeInput,
    mediaFolderOf: storedMediaFolderOf,
    emptyCache: async () => {},
    pickFile: pickBrowserFile,
    shareDownload: saveInBrowser,
    sharePdf: openForPrinting,
    push: createTickingPush(),
    startRecording: startSilentRecording,
    calling: browserCalling,
  };
}

function inExpoGo(): NativeParts {
  return {
    ...ON_ANY_PHONE,
    push: createTickingPush(),
    startRecording: startSilentRecording,
    calling: expoGoCalling,
  };
}

function inDevelopmentBuild(): NativeParts {
  return {
    ...ON_ANY_PHONE,
    push: require('@/services/push').localPush,
    startRecording: require('@/services/recorder').startRecording,
    calling: require('@/services/calling').phoneCalling,
  };
}

/** The real adapter wherever its native module exists, and a stand-in elsewhere. */
export function nativeParts(): NativeParts {
  if (Platform.OS === 'web') return inPreview();
  return isRunningInExpoGo() ? inExpoGo() : inDevelopmentBuild();
}
