import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

export const isPreview = Platform.OS === 'web';

/** Only a development build has the native modules that are not Expo's own. */
export const isDevelopmentBuild = !isPreview && !isRunningInExpoGo();
