import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';

/** The built server in its own process, away from any .env. Rejects with its output if it does not start. */
export async function startProductionServer(settings) {
  const child = spawn(process.execPath, [resolve('server/dist/main.mjs')], {
    cwd: tmpdir(),
    env: {
      PORT: '0',
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'Mistmark <hello@example.com>',
      AUTH_SECRET: 's'.repeat(32),
      USER: process.env.USER,
      ...settings,
    },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise((found, failed) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text));
    const look = () => {
      const address = /listening at (http[^"]+)/.exec(output)?.[1];
      if (!address) return;
      child.stdout.off('data', look);
      found(address);
    };
    child.stdout.on('data', look);
    exited.then(() => failed(new Error(output)));
  });
  return {
    url,
    pid: child.pid,
    async stop() {
      child.kill();
      return { exitCode: (await exited)[0], output };
    },
  };
}
