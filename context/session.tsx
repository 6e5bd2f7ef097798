import { createContext, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { cancelAllReminders } from '@/context/reminders';
import { useRequired } from '@/context/required';
import { useServices } from '@/context/services';
import type { Session } from '@/core/accounts/session';
import type { Secrets } from '@/services/secrets';
import { PROFILE } from '@/storage/accounts';
import { openAccountStorage, type AccountStorage } from '@/storage/accountStorage';
import { parseStored } from '@/storage/json';

const SESSION_KEY = 'session';
const keptSessionSchema = z.object({ token: z.string(), userId: z.string() });

export interface OpenSession extends Session {
  storage: AccountStorage;
}

interface SessionValue {
  session: OpenSession | null;
  begin: (session: Session) => Promise<void>;
  end: (clear: 'copies' | 'everything') => Promise<void>;
}

const SessionContext = createContext<SessionValue | null>(null);

export async function readKeptSession(
  secrets: Secrets,
): Promise<z.infer<typeof keptSessionSchema> | undefined> {
  return parseStored(await secrets.read(SESSION_KEY), keptSessionSchema);
}

/** Needs no network, so the app opens offline. */
async function restoreSession(secrets: Secrets): Promise<OpenSession | null> {
  const kept = await readKeptSession(secrets);
  if (!kept) return null;
  const storage = await openAccountStorage(kept.userId);
  const user = storage.shelf(PROFILE).get(kept.userId);
  return user ? { token: kept.token, user, storage } : null;
}

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { secrets, push, mediaFolderOf, emptyCache } = useServices();
  const [session, setSession] = useState<OpenSession | null>();

  useEffect(() => {
    restoreSession(secrets).then(setSession, () => setSession(null));
  }, [secrets]);

  const begin = useCallback<SessionValue['begin']>(
    async ({ token, user }) => {
      const storage = await openAccountStorage(user.id);
      await storage.shelf(PROFILE).put(user);
      await secrets.write(SESSION_KEY, JSON.stringify({ token, userId: user.id }));
      setSession({ token, user, storage });
    },
    [secrets],
  );

  const end = useCallback<SessionValue['end']>(
    async (clear) => {
      if (!session) return;
      // One step that fails must not keep the others from clearing the phone.
      await Promise.allSettled([
        secrets.remove(SESSION_KEY),
        session.storage.close(clear),
        emptyCache(),
        clear === 'everything' && mediaFolderOf(session.user.id).removeAll(),
      ]);
      setSession(null);
      await cancelAllReminders(push);
    },
    [secrets, push, mediaFolderOf, emptyCache, session],
  );

  const value = useMemo(
    () => (session === undefined ? null : { session, begin, end }),
    [session, begin, end],
  );
  return value && <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionValue {
  return useRequired(SessionContext);
}
