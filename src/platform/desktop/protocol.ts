/** What the host and its windows agree on. Both routes take the launch's token in their query. */
export const TOKEN_PARAMETER = 'token';
/** The WebSocket that carries the API. */
export const API_ROUTE = '/api';
/** Answers 204 to the right token. A browser does not tell a page why a WebSocket was refused. */
export const SESSION_ROUTE = '/session';

export function withToken(route: string, origin: string, token: string): string {
  const url = new URL(route, origin);
  url.searchParams.set(TOKEN_PARAMETER, token);
  return url.href;
}

export function tokenOf(link: string): string | null {
  return new URL(link).searchParams.get(TOKEN_PARAMETER);
}

export type Admission = 'admitted' | 'refused' | 'unreachable';

export async function askAdmission(origin: string, token: string): Promise<Admission> {
  try {
    const { status } = await fetch(withToken(SESSION_ROUTE, origin, token), {
      redirect: 'error',
      signal: AbortSignal.timeout(10_000),
    });
    return status === 204 ? 'admitted' : status === 401 ? 'refused' : 'unreachable';
  } catch {
    return 'unreachable';
  }
}
