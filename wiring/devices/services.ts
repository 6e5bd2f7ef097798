import type { HealthSource } from '@/services/health/healthSource';
import type { PickFile } from '@/services/pickFile';

export interface Services {
  healthSource: HealthSource;
  pickFile: PickFile;
}
