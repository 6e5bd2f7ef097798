import { devCalling } from '@/dev/calling';
import type { Services } from '@/wiring/video/services';

export const services: Services = { calling: devCalling() };
