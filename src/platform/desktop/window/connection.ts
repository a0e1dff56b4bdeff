import { createWSClient, wsLink, type TRPCLink } from '@trpc/client';
import type { Api } from '../../../engine/api/router';
import { API_ROUTE, askAdmission, TOKEN_PARAMETER, tokenOf, withToken } from '../protocol';

/** Storage belongs to one port. A cookie would also be sent to every other server on this machine. */
const TOKEN_KEY = 'token';
const RETRY_MS = 500;

/** Gives the link to the host's engine, or nothing if this window does not have the launch's token. */
export async function connect(): Promise<TRPCLink<Api> | undefined> {
  const token = await admittedToken();
  // The token leaves the address bar, and the window's history with it.
  const address = new URL(location.href);
  address.searchParams.delete(TOKEN_PARAMETER);
  history.replaceState(history.state, '', address);
  if (token === undefined) {
    // The window that a new launch opens lets the old ones in as well.
    addEventListener('storage', () => location.reload());
    return undefined;
  }
  localStorage.setItem(TOKEN_KEY, token);

  let reloading: Promise<void> | undefined;
  const client = createWSClient({
    url: withToken(API_ROUTE, `ws://${location.host}`, token),
    // The host that answers next may have other screens, or another token.
    onClose: () => void (reloading ??= answerTo(token).then(() => location.reload())),
  });
  return wsLink({ client });
}

/** An old link does not lock out a window that has the new token. */
async function admittedToken(): Promise<string | undefined> {
  for (const token of [tokenOf(location.href), localStorage.getItem(TOKEN_KEY)]) {
    if (token && (await answerTo(token)) === 'admitted') return token;
  }
  return undefined;
}

async function answerTo(token: string) {
  for (;;) {
    const answer = await askAdmission(location.origin, token);
    if (answer !== 'unreachable') return answer;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
}
