import { Platform } from 'react-native';
import { healthConnect } from '@/services/health/healthConnect';
import { healthKit } from '@/services/health/healthKit';

/** Each binding is safe to import on the other platform, where it loads no native module. */
export const phoneHealthSource = Platform.OS === 'ios' ? healthKit : healthConnect;
