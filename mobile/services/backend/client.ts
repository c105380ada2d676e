import type { AnswerOf, Endpoint, RequestOf } from '@dwj/core/contract/endpoint';
import { failedWith } from '~/utils/request-failure';
import { closeSession, replaceAccessToken, session, signedOut } from './session';
import { apiUrl, send, type CallOptions } from './transport';

export { fillPath } from './transport';

type CallArguments<E extends Endpoint> = keyof RequestOf<E> extends never
  ? [request?: CallOptions]
  : [request: (RequestOf<E> | (Omit<RequestOf<E>, 'body'> & { form: FormData })) & CallOptions];

/** Calls the API as the signed-in person. It fails with a RequestFailure. */
export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  ...[request]: CallArguments<E>
): Promise<AnswerOf<E>> {
  const parts = request ?? {};
  if (endpoint.audience === 'open') return send(endpoint, parts);

  const current = session.get();
  if (!current) throw signedOut();
  const { accessToken } = current.credentials;
  const sendWith = (token: string) =>
    send(endpoint, parts, { accessToken: token, known: current.known });
  const answer = await sendWith(accessToken).catch(async (error: unknown) => {
    if (!failedWith(error, 'signed_out')) throw error;
    const renewed = await replaceAccessToken(current, accessToken);
    return sendWith(renewed).catch(async (again: unknown) => {
      if (failedWith(again, 'signed_out') && session.get() === current) await closeSession();
      throw again;
    });
  });
  // An answer for someone who has since signed out must not reach the next person's cache.
  if (session.get() !== current) throw signedOut();
  return answer;
}

/**
 * For sockets and images, which cannot see a 401. Pass the token that the server turned away, if
 * any: that forces a refresh, and signs her out if her sign-in has ended.
 */
export async function freshAccessToken(refused?: string) {
  const current = session.get();
  if (!current) throw signedOut();
  const { accessToken } = current.credentials;
  return accessToken === refused ? replaceAccessToken(current, refused) : accessToken;
}

export const socketUrl = (path: string) => apiUrl.replace(/^http/i, 'ws') + path;
