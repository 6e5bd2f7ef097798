import { medicinesAndFoods } from '@/server/database/migrations/04-medicines-and-foods';
import { photos } from '@/server/database/migrations/05-photos';
import { draftRoutes } from '@/server/drafts/routes';
import { foodRoutes } from '@/server/foods/routes';
import type { Api } from '@/server/http/api';
import { medicineRoutes } from '@/server/medicines/routes';
import { photoRoutes } from '@/server/photos/routes';
import type { ServerServices } from '@/server/services';

export const migrations: Record<string, string> = {
  '04-medicines-and-foods': medicinesAndFoods,
  '05-photos': photos,
};
export const routes: ((api: Api, services: ServerServices) => void)[] = [
  draftRoutes,
  photoRoutes,
  foodRoutes,
  medicineRoutes,
];
