import { userSchema, type User } from '@/core/accounts/user';
import type { ShelfSpec } from '@/storage/accountStorage';

export const PROFILE: ShelfSpec<User> = { name: 'profile', holds: 'copies', schema: userSchema };
