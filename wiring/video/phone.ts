import { phoneCalling } from '@/services/calling';
import type { Services } from '@/wiring/video/services';

export const services: Services = { calling: phoneCalling };
