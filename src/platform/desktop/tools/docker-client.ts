import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { Problem, type FileProblem } from '../../../model/problem';
import { TOOL_TIMEOUT_MS } from './replies';

/** Calls the Engine API, and gives the body of its reply. */
export type DockerClient = (method: 'GET' | 'POST' | 'DELETE', path: string) => Promise<string>;

const PROBLEMS: Partial<Record<string, FileProblem>> = {
  ENOENT: 'missing',
  ECONNREFUSED: 'missing',
  EACCES: 'permission',
  EPERM: 'permission',
  403: 'permission',
  404: 'missing',
  409: 'busy',
};

/** Paths carry no API version, since engines have dropped old ones. Each then answers in its own. */
export function dockerClient(socketPath: string): DockerClient {
  async function exchange(method: string, path: string) {
    const reply = await new Promise<IncomingMessage>((resolve, reject) => {
      const call = request({ socketPath, method, path, agent: false, timeout: TOOL_TIMEOUT_MS }, resolve);
      call
        .on('timeout', () => call.destroy())
        .on('error', reject)
        .end();
    });
    return { status: reply.statusCode ?? 0, body: await text(reply) };
  }

  return async (method, path) => {
    const { status, body } = await exchange(method, path).catch((cause: NodeJS.ErrnoException) => {
      throw new Problem(PROBLEMS[cause.code ?? ''] ?? 'tool_error', {}, { cause });
    });
    if (status >= 300) throw new Problem(PROBLEMS[status] ?? 'tool_error', { reason: body });
    return body;
  };
}
