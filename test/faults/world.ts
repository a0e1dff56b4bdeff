import fs from 'node:fs';
import { join } from 'node:path';
import { apiRouter } from '../../src/engine/api/router';
import { openEngine } from '../../src/engine/engine';
import { rawPath } from '../../src/model/path';
import { confirmAll } from '../support/cleanup';
import { manualClock } from '../support/clock';
import { isAtOrBelow, readDisk } from '../support/disk';
import { bytesOnDisk, MB, writeFiles } from '../support/folder';
import { emptyReserve, testPorts } from '../support/ports';
import { Saboteur } from './saboteur';

const COPY = Buffer.alloc(MB, 'the same song');
export const DUPLICATES = ['home/songs/first.bin', 'home/songs/second.bin'];
/** The keeper is rewritten after the review, so no fault may let its copy go. */
export const [LOST_KEEPER, LONE_COPY] = ['home/films/old.bin', 'home/films/copy.bin'];
const FILM = Buffer.alloc(MB + 1, 'the same film');

const FILES = {
  'home/notes/keep.txt': 'never planned',
  'home/work/build/a.o': 5000,
  'home/work/build/deep/b.o': 9000,
  'home/work/build/notes': { link: '../../notes' },
  'home/work/box/old.txt': 'the old box',
  'home/work/sealed/lib.go': 'in a read-only folder',
  'home/work/edited.txt': 'as it was scanned',
  'home/locked/stuck.bin': 3000,
  'home/work/second-name.txt': { hardLink: 'home/notes/keep.txt' },
  [DUPLICATES[0]]: { content: COPY, daysOld: 200 },
  [DUPLICATES[1]]: COPY,
  [LOST_KEEPER]: { content: FILM, daysOld: 200 },
  [LONE_COPY]: FILM,
  'card/clips/one.bin': 7000,
  'card/clips/two.bin': 7000,
  'card/keep.bin': 2000,
};

/** A folder with a link out, a read-only folder, a hard link, duplicates, another volume, a skip and a failure. */
export const PLANNED = [
  'home/work/build',
  'home/work/box',
  'home/work/sealed',
  'home/work/edited.txt',
  'home/locked/stuck.bin',
  'home/work/second-name.txt',
  ...DUPLICATES,
  LONE_COPY,
  'card/clips',
];

/** One trial's real folders and database. All that it knows is on disk, so it outlives a killed process. */
export class World {
  sizeOf = bytesOnDisk;
  journalFile = (name) => `journals/${name}`;

  constructor(folder) {
    this.folder = folder;
    this.disk = join(folder, 'disk');
    this.data = join(folder, 'data');
  }

  /** Notes a fact that the promises depend on, beside the app and out of its reach. */
  note(event, details = {}) {
    fs.appendFileSync(join(this.folder, 'events'), `${JSON.stringify({ event, ...details })}\n`);
  }

  events() {
    return fs.readFileSync(join(this.folder, 'events'), 'utf8').trim().split('\n').map(JSON.parse);
  }

  async ports(clock, tier) {
    const home = join(this.disk, 'home');
    const ports = await testPorts({ home, data: this.data, tier, clock });
    const { files } = ports;
    const isOnCard = (path) => isAtOrBelow(path, join(this.disk, 'card'));
    const volume = async (path) => ({ ...(await files.volume(path)), ...(isOnCard(path) && { id: 'card' }) });
    return { ...ports, files: { ...files, volume } };
  }

  /** Starts the app. With a `fault`, operations count from the first one of its recovery, which needs no tier. */
  async open(fault, tier) {
    const clock = manualClock();
    const saboteur = new Saboteur(await this.ports(clock, tier), (path) => this.note('purge', { path }));
    if (fault) saboteur.armAt('journals.names', fault);
    const engine = await openEngine(saboteur.ports);
    return { engine, api: apiRouter.createCaller(engine), clock, saboteur };
  }

  /** Makes the files, and starts the app with the whole plan reviewed and ready to run. */
  async prepare() {
    writeFiles(this.disk, FILES);
    writeFiles(this.data, emptyReserve(this.journalFile));
    for (const folder of ['home/work/sealed', 'home/locked']) fs.chmodSync(join(this.disk, folder), 0o555);

    const app = await this.open(undefined, 'core');
    for (const location of ['home', 'card']) await app.engine.locations.add(join(this.disk, location));
    await app.api.scan.start();
    await app.engine.scans.idle();
    await app.engine.snapshots.saveCurrent();
    const inventory = app.engine.snapshots.require();
    const idOf = (name) => inventory.idOf(inventory.tree.find(rawPath(join(this.disk, name))));
    const { addedCount } = await app.api.plan.add({ nodeIds: PLANNED.map(idOf) });
    if (addedCount !== PLANNED.length) throw new Error('The plan lacks some of its items.');
    await confirmAll(app);
    fs.appendFileSync(join(this.disk, 'home/work/edited.txt'), ', and more');
    fs.writeFileSync(join(this.disk, LOST_KEEPER), Buffer.from(FILM).fill('!', MB));
    this.note('reviewed', { disk: readDisk(this.disk) });
    return app;
  }
}
