import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
} from 'expo-auth-session';
import type { Provider } from '@/core/accounts/session';

/** Gives the provider's ID token, or null when the person backs out. */
export type ProviderSignIn = (provider: Provider) => Promise<string | null>;

const PROVIDER_TIMEOUT_MS = 15_000;

/** expo-auth-session's requests take no timeout of their own. */
function withinTimeout<Reply>(request: Promise<Reply>): Promise<Reply> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The provider did not answer')),
      PROVIDER_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const signInWithBrowser: ProviderSignIn = async ({ issuer, clientId }) => {
  const discovery = await withinTimeout(fetchDiscoveryAsync(issuer.replace(/\/$/, '')));
  const redirectUri = makeRedirectUri({ path: 'welcome' });
  // The prompt stops the browser's own cookie from signing the next person in as the last one.
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid'],
    usePKCE: true,
    prompt: Prompt.Login,
  });

  const result = await request.promptAsync(discovery);
  if (result.type === 'error') throw result.error ?? new Error('The provider refused');
  if (result.type !== 'success') return null;

  const code = result.params.code ?? '';
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const { idToken } = await withinTimeout(
    exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery),
  );
  if (!idToken) throw new Error('The provider sent no ID token');
  return idToken;
};
