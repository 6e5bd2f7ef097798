import type { Services } from '@/wiring/trends/services';

export const services: Services = {};
