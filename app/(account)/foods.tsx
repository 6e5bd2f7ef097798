export { FoodLibrary as default } from '@/components/foods/FoodLibrary';
