export type { DeviceTables as Tables } from '@/server/devices/tables';
