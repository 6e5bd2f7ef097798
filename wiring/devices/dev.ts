import type { Services } from '@/wiring/devices/services';

export const services: Services = {};
