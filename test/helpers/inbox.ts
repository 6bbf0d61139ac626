import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** A real SMTP server that keeps the last sign-in code sent to each address. */
export async function startInbox() {
  const codes = new Map();
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      codes.set(envelope.rcptTo[0].address, /code is (\d{8})/.exec(await text(stream))?.[1]);
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    codes,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    close: () => smtp.close(),
  };
}
