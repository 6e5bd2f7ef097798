import { sharePdf } from '@/services/pdf';
import type { Services } from '@/wiring/trends/services';

export const services: Services = { sharePdf };
