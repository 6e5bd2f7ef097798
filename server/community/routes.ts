import { z } from 'zod';
import {
  communityNameSchema,
  communityProfileSchema,
  type CommunityProfile,
} from '@/core/community/profile';
import { chooseName } from '@/server/community/names';
import { acceptTerms, ensureProfile } from '@/server/community/profiles';
import type { Api } from '@/server/http/api';
import { muteEndOf } from '@/server/moderation/decisions';
import { countUnreadNotices } from '@/server/moderation/notices';
import type { ServerServices } from '@/server/services';

export function communityRoutes(api: Api, { db, now }: ServerServices): void {
  const response = { 200: communityProfileSchema };

  async function describeProfile(userId: string): Promise<CommunityProfile> {
    const { name, isAlias, termsAcceptedAt } = await ensureProfile(db, userId);
    return {
      name,
      isAlias,
      hasAcceptedTerms: termsAcceptedAt !== null,
      mutedUntil: await muteEndOf(db, userId, now()),
      unreadNotices: await countUnreadNotices(db, userId),
    };
  }

  api.get('/v1/community/me', {
    schema: { summary: 'My community name, terms and mute', response },
    handler: ({ user }) => describeProfile(user.id),
  });

  api.put('/v1/community/name', {
    schema: {
      summary: 'Choose my community name',
      body: z.object({ name: communityNameSchema }),
      response,
    },
    handler: async ({ user, body }) => {
      await chooseName(db, user.id, body.name);
      return describeProfile(user.id);
    },
  });

  api.post('/v1/community/terms', {
    schema: { summary: 'Accept the community terms', response },
    handler: async ({ user }) => {
      await acceptTerms(db, user.id, now());
      return describeProfile(user.id);
    },
  });
}
