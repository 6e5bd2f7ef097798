import { loggingServices } from '@/dev/loggingServices';
import type { Services } from '@/wiring/logging/services';

export const services: Services = loggingServices;
