import type { Services } from '@/wiring/video/services';

export const services: Services = {};
