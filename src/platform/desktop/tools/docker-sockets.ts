import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { readReply } from './replies';

type Variables = Readonly<Record<string, string | undefined>>;

/** Where an engine may listen, and where that engine keeps its data. */
export interface DockerSocket {
  socket: string;
  storedIn: string[];
}

const Config = v.object({ currentContext: v.string() });
const Context = v.object({ Endpoints: v.object({ docker: v.object({ Host: v.string() }) }) });

function usualEngines(
  home: string,
  { XDG_RUNTIME_DIR, XDG_DATA_HOME, COLIMA_HOME }: Variables,
): DockerSocket[] {
  const data = XDG_DATA_HOME || `${home}/.local/share`;
  const engine = (socket: string, ...storedIn: string[]) => ({ socket, storedIn });
  const desktop = (socket: string, folder: string) =>
    engine(socket, `${folder}/vms/0/data/Docker.raw`, `${folder}/vms/0/data/Docker.qcow2`);
  const colimaHomes = COLIMA_HOME ? [COLIMA_HOME] : [`${home}/.colima`, `${home}/.config/colima`];
  return [
    desktop(`${home}/.docker/run/docker.sock`, `${home}/Library/Containers/com.docker.docker/Data`),
    desktop(`${home}/.docker/desktop/docker.sock`, `${home}/.docker/desktop`),
    engine(
      `${home}/.orbstack/run/docker.sock`,
      `${home}/Library/Group Containers/HUAQ24HBR6.dev.orbstack/data`,
    ),
    ...colimaHomes.map((folder) => engine(`${folder}/default/docker.sock`, `${folder}/_lima`)),
    engine(
      `${home}/.rd/docker.sock`,
      `${home}/Library/Application Support/rancher-desktop/lima`,
      `${data}/rancher-desktop/lima`,
    ),
    ...(XDG_RUNTIME_DIR ? [engine(`${XDG_RUNTIME_DIR}/docker.sock`, `${data}/docker`)] : []),
    engine('/var/run/docker.sock', '/var/lib/docker', '/var/lib/containerd'),
    ...(XDG_RUNTIME_DIR
      ? [engine(`${XDG_RUNTIME_DIR}/podman/podman.sock`, `${data}/containers/storage`)]
      : []),
  ];
}

async function contextAddress(home: string, { DOCKER_CONFIG, DOCKER_CONTEXT }: Variables): Promise<string> {
  const read = (file: string) => readFile(`${DOCKER_CONFIG || `${home}/.docker`}/${file}`, 'utf8');
  const name = DOCKER_CONTEXT || readReply(Config, await read('config.json')).currentContext;
  const folder = createHash('sha256').update(name).digest('hex');
  return readReply(Context, await read(`contexts/meta/${folder}/meta.json`)).Endpoints.docker.Host;
}

/** Any other kind of address may lead to another machine's disk. */
const localSocket = (address = '') => /^unix:\/\/(\/.+)$/.exec(address.trim())?.[1];

/** The sockets to try, in order. It only reads settings. A context can outlive its engine, so others follow it. */
export async function dockerSockets(home: string, variables: Variables): Promise<DockerSocket[]> {
  const usual = usualEngines(home, variables);
  const named = (socket: string): DockerSocket =>
    usual.find((engine) => engine.socket === socket) ?? {
      socket,
      // Each of Colima's profiles has a socket of its own.
      storedIn:
        /^(.*\/\.?colima)\/[^/]+\/docker\.sock$/
          .exec(socket)
          ?.slice(1)
          .map((base) => `${base}/_lima`) ?? [],
    };
  const chosen = localSocket(variables.DOCKER_HOST);
  if (chosen) return [named(chosen)];
  const ofContext = localSocket(await contextAddress(home, variables).catch(() => undefined));
  return ofContext ? [named(ofContext), ...usual] : usual;
}
