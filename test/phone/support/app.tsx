import { configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { localServices } from '../../../dev/stand-ins/local-services';
import { apiRouter } from '../../../src/engine/api/router';
import { phoneApp } from '../../../src/platform/phone/phone-app';
import { phone } from '../native/phone';
import { onPhone, put } from './device';

configure({ asyncUtilTimeout: Number(process.env.PATIENCE_MS ?? 60_000) });

let complaints;
/** Ends the running app as the system would. */
let kill;

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: 4, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  // The engine changes the screens whenever it likes, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = jest.spyOn(console, 'error').mockClear();
});

afterEach(async () => {
  await kill?.();
  jest.useRealTimers();
  expect(complaints.mock.calls).toEqual([]);
});

/** A browser shows text that is outside a `Text`. A phone does not. */
function strayText(node) {
  if (typeof node === 'string') return node ? [node] : [];
  return node?.type === 'Text'
    ? []
    : (Array.isArray(node) ? node : (node?.children ?? [])).flatMap(strayText);
}

/** The sheet that is on top, or else the page. */
export function front() {
  const modals = screen.UNSAFE_queryAllByType(Modal);
  // A modal is a window of its own, but Testing Library hides it along with the one that it covers.
  configure({ defaultIncludeHiddenElements: modals.length > 1 });
  return within(modals.at(-1) ?? screen.root);
}

/** Waits until the text is in front. */
export const see = (text) => waitFor(() => front().getAllByText(text));

/** Waits until the control is in front and enabled. */
export const find = (name, role = 'button') =>
  waitFor(() => front().getByRole(role, { name, disabled: false, busy: false }));

export async function tap(name, role) {
  const control = await find(name, role);
  expect(strayText(screen.toJSON())).toEqual([]);
  fireEvent.press(control);
}

export async function type(label, text) {
  fireEvent.changeText(await waitFor(() => front().getByLabelText(label)), text);
}

/** Opens a section, and then one of its pages. */
export async function go(...tabs) {
  for (const name of tabs) await tap(name, 'tab');
}

/** Nothing lays views out here, so one that measures itself has to be told its size. */
export async function giveSize(label, layout = { x: 0, y: 0, width: 358, height: 420 }) {
  fireEvent(await waitFor(() => front().getByLabelText(label)), 'layout', { nativeEvent: { layout } });
}

export const pass = (milliseconds) => jest.advanceTimersByTime(milliseconds);

/** Starts the app as its dev entry does. `files` go on the phone's storage, as for `writeFiles`. */
export async function launch({ files = {}, tier, whileOpening } = {}) {
  put(files);
  const { Root, engine: opening } = phoneApp((secrets) => localServices(secrets, tier));
  const { unmount } = render(<Root />);
  await whileOpening?.();
  const engine = await opening();
  kill = async () => {
    kill = undefined;
    unmount();
    await phone.kill();
    // Its connection is gone and saves nothing more. RxDB still counts it as open.
    await engine.store.close();
  };
  const app = {
    engine,
    /** For looking behind the screens. Act through them. */
    api: apiRouter.createCaller(engine),
    async startScan(folder) {
      await tap('Add a location and scan');
      phone.picks.push(onPhone(folder));
      await tap('Add location');
      await find(/^Scan /, 'switch');
      await tap('Start');
    },
    /** Picks a folder and scans it to the end. */
    async scan(folder) {
      await app.startScan(folder);
      await find('Scan again');
      await engine.scans.idle();
    },
    /** The system ends the app without warning, and the user opens it again. */
    async killAndRelaunch() {
      await kill();
      phone.beforeCall = undefined;
      return launch();
    },
  };
  return app;
}

/** Makes the first native call that matches hang, and resolves when that happens. */
export function holdCall(matches) {
  return new Promise((held) => {
    phone.beforeCall = (...call) => matches(...call) && new Promise(() => held());
  });
}
