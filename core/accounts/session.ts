import { z } from 'zod';
import { userSchema } from '@/core/accounts/user';

export const providerSchema = z.object({ issuer: z.string(), clientId: z.string() });
export type Provider = z.infer<typeof providerSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
