import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '@/api/account';
import { createHttp } from '@/api/http';
import { useShelf } from '@/api/kept';
import { refreshReads } from '@/api/refresh';
import type { Write } from '@/api/requests';
import { useServices } from '@/context/services';
import { useSession } from '@/context/session';
import type { Provider, Session } from '@/core/accounts/session';
import { userSchema, type Profile, type User } from '@/core/accounts/user';
import { PROFILE } from '@/storage/accounts';

/** Every read that depends on the user's plan, role or coaches has a key that starts with this one. */
export const ME_KEY = ['me'];

export function useSignIn(): Write {
  const { apiUrl, signInWithProvider } = useServices();
  const { begin } = useSession();
  return useMutation({
    mutationFn: async () => {
      const http = createHttp(apiUrl);
      const provider = await http.get<Provider>('/v1/auth/provider');
      const idToken = await signInWithProvider(provider.data);
      if (!idToken) return;
      const session = await http.post<Session>('/v1/auth/session', { idToken });
      await begin(session.data);
    },
  });
}

const SIGN_OUT_TIMEOUT_MS = 3000;

export function useSignOut(): Write {
  const { http } = useAccount();
  const { end } = useSession();
  return useMutation({
    mutationFn: async () => {
      // Offline, the phone still forgets the token, and the session expires unused.
      await http.delete('/v1/auth/session', { timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => {});
      await end('copies');
    },
  });
}

/** The signed-in user. Always there: the phone's copy stands in until the server answers. */
export function useMe(): User {
  const { http, user } = useAccount();
  const profile = useShelf(PROFILE);
  const { data } = useQuery({
    queryKey: ME_KEY,
    queryFn: async () => {
      // Checked, since a Wi-Fi login page in its place would stop the app from opening offline.
      const me = userSchema.parse((await http.get('/v1/me')).data);
      await profile.replaceAll([me]).catch(() => {});
      return me;
    },
    initialData: user,
    initialDataUpdatedAt: 0,
    refetchOnMount: ({ state }) => state.dataUpdateCount + state.errorUpdateCount === 0,
  });
  return data;
}

export function useUpdateProfile(): Write<Partial<Profile>> {
  const { http } = useAccount();
  const profile = useShelf(PROFILE);
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changes: Partial<Profile>) => {
      const { data: me } = await http.patch<User>('/v1/me', changes);
      await profile.put(me);
      queryClient.setQueryData(ME_KEY, me);
      // Unit, zone and conditions shape most other replies.
      void refreshReads(queryClient, []);
    },
  });
}
