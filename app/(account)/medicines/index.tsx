export { MedicineList as default } from '@/components/medicines/MedicineList';
