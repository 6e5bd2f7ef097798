import { createContext } from 'react';
import { useRequired } from '@/context/required';
import type { Services } from '@/services/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequired(ServicesContext);
}
