/** Taps the socket between the page and the host, so that a test can spoil the answers to chosen queries. */
export async function tapLink(page) {
  const held = [];
  let rule;

  await page.routeWebSocket(/\/api\?/, (socket) => {
    const host = socket.connectToServer();
    const paths = new Map();
    socket.onMessage((message) => {
      for (const { id, method, params } of [JSON.parse(message)].flat())
        if (method === 'query') paths.set(id, params.path);
      host.send(message);
    });
    host.onMessage((message) => {
      const { id } = JSON.parse(message);
      if (!rule || paths.get(id) !== rule.path) socket.send(message);
      else if (rule.answer) socket.send(JSON.stringify({ id, ...rule.answer }));
      else held.push(() => socket.send(message));
    });
  });

  const spoil = (path, answer) => void (rule = { path, answer });
  return {
    hold: (path) => spoil(path),
    fail: (path) => spoil(path, { error: { code: -32603, message: 'disk I/O error' } }),
    /** An answer of the wrong shape makes the screen that gets it throw. */
    garble: (path) => spoil(path, { result: { type: 'data', data: { length: 1 } } }),
    mend() {
      rule = undefined;
      for (const send of held.splice(0)) send();
    },
  };
}
