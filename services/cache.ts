import { Paths } from 'expo-file-system';

/** Our exports and reports, and the folders where Expo's modules leave photos. Fonts must stay. */
const MAY_HOLD_HEALTH_DATA = /^(evenkeel.*|Camera|ImagePicker|ImageManipulator)$/i;

export async function emptyCache(): Promise<void> {
  for (const item of Paths.cache.list()) {
    if (MAY_HOLD_HEALTH_DATA.test(item.name)) item.delete();
  }
}
