import { phoneHealthSource } from '@/services/health/phoneHealthSource';
import { pickDocument } from '@/services/pickFile';
import { phoneZone } from '@/services/zone';
import type { Services } from '@/wiring/devices/services';

export const services: Services = {
  healthSource: phoneHealthSource(() => new Date(), phoneZone),
  pickFile: pickDocument,
};
