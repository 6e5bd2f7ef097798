export { seedConsults as seed } from '@/dev/seed/consults';
