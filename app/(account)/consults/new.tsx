export { BookConsult as default } from '@/components/consults/BookConsult';
