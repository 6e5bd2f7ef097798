import { create } from 'axios';

/** Calls the API over HTTP as one person. A refusal comes back as a reply, for tests to look at. */
export function createClient(url: string, token?: string) {
  const http = create({
    baseURL: url,
    proxy: false,
    validateStatus: () => true,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  const { get, post, put, patch, request } = http;
  return {
    get,
    post,
    put,
    patch,
    request,
    delete: http.delete,
    log: async (...entries: unknown[]) => (await post('/v1/entries', { entries })).data,
    entries: async (params = {}) =>
      (await get('/v1/entries', { params: { limit: 1000, ...params } })).data.entries,
  };
}
