import type { Services } from '@/wiring/logging/services';

export const services: Services = {};
