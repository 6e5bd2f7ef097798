import { isPreview } from '@/dev/platform';
import { fakeHealthSource } from '@/dev/standIns/healthSource';
import { pickBrowserFile } from '@/dev/standIns/pickFile';
import { pickDocument } from '@/services/pickFile';
import type { Services } from '@/wiring/devices/services';

export const services: Services = {
  healthSource: fakeHealthSource(new Date()),
  pickFile: isPreview ? pickBrowserFile : pickDocument,
};
