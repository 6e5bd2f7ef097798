import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Secrets } from '@/services/secrets';

/** For where there is no keychain. */
export const plainSecrets: Secrets = {
  read: (key) => AsyncStorage.getItem(`secret/${key}`),
  write: (key, value) => AsyncStorage.setItem(`secret/${key}`, value),
  remove: (key) => AsyncStorage.removeItem(`secret/${key}`),
};
