import type { Calling } from '@/services/calling';

export interface Services {
  calling: Calling;
}
