import { isPreview } from '@/dev/platform';
import { openForPrinting } from '@/dev/standIns/pdf';
import { sharePdf } from '@/services/pdf';
import type { Services } from '@/wiring/trends/services';

export const services: Services = { sharePdf: isPreview ? openForPrinting : sharePdf };
