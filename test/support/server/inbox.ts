import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP listener on loopback. It refuses recipients at `bounce.example`. */
export async function openInbox() {
  const mails = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@bounce.example') ? new Error(`No mailbox for ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const mail = await PostalMime.parse(await buffer(stream));
      mails.push({ ...mail, to: envelope.rcptTo[0].address, code: /\w{4}-\w{4}-\w{4}/.exec(mail.text)[0] });
      arrivals.emit('mail');
      done();
    },
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    /** The mails that nobody has taken. */
    mails,
    /** Waits for the next mail to an address. */
    async take(address) {
      const isWanted = (mail) => mail.to === address;
      while (!mails.some(isWanted)) await once(arrivals, 'mail');
      return mails.splice(mails.findIndex(isWanted), 1)[0];
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
