import assert from 'node:assert/strict';

import { HOUR_MS, MINUTE_MS } from '@mistmark/domain';
import { randomLcg } from 'd3-random';
import plugin from 'fastify-plugin';
import { sql } from 'kysely';

import { createBackend } from '../../src/services/backend';
import { changeCard, placeCard, removeCard } from '../../src/store/records/cardEdits';
import { withoutDeviceFields } from '../../src/store/records/localRows';
import { selectSetups } from '../../src/store/records/selectors';
import { saveSetup } from '../../src/store/records/setupEdits';
import { deleteTreatment } from '../../src/store/records/treatmentEdits';
import { selectAllRows, selectBacklog } from '../../src/store/sync/queue';
import { openDevice } from '../helpers/device';
import { aSetup } from '../helpers/rows';
import { startServer } from '../helpers/testServer';

const STEPS = 60;
const CLOCK_ERRORS_MS = [0, 0, 3 * MINUTE_MS, 2 * HOUR_MS, -2 * HOUR_MS];
const LINKS = [
  'good',
  'good',
  'good',
  'offline',
  'drops replies',
  'gets 500s',
  'dies in a push',
  'edits in a push',
];

export async function startSimulationServer() {
  const failingTokens = new Set();
  const injectFailures = async (app) =>
    void app.addHook('onRequest', async ({ headers }) =>
      assert(!failingTokens.has(headers.authorization?.slice(7))),
    );

  return { ...(await startServer({}, { website: plugin(injectFailures) })), failingTokens };
}

const byId = (changes) => changes.toSorted((a, b) => a.row.id.localeCompare(b.row.id));

/** Three devices of one account do random things to one another's records. Throws unless all ends well. */
export async function runSchedule(server, seed) {
  const random = randomLcg(seed * 7919 + 1);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const owner = await server.account();
  const [savedIds, acknowledged] = [new Set(), []];
  server.clock.fixedAt = Date.parse('2027-01-07T00:00Z');
  let edits = 0;

  async function edit({ device }) {
    const label = `edit ${(edits += 1)}`;
    const record = pick(
      device.records().toSorted((a, b) => a.treatment.id.localeCompare(b.treatment.id)),
    );
    const card = record && pick(record.cards);
    await pick([
      async () => savedIds.add(await device.save({ jobId: label })),
      () =>
        device.dispatch(
          saveSetup(aSetup({ name: label }), pick(selectSetups(device.getState()))?.id),
        ),
      ...(record
        ? Array(3).fill(() =>
            device.save({ id: record.treatment.id, jobId: label }, { volumeLHa: 20 + edits }),
          )
        : []),
      ...(record
        ? [
            () => device.dispatch(deleteTreatment(record.treatment.id)),
            () => device.dispatch(placeCard(record.treatment.id, { locationText: label })),
          ]
        : []),
      ...(card
        ? [
            () => device.dispatch(changeCard(card, { comments: label })),
            () => device.dispatch(removeCard(card)),
          ]
        : []),
    ])();
  }

  async function signIn(actor) {
    actor.token = (await server.account(owner.email)).token;
    actor.isRefused = false;
    const backend = createBackend({
      baseURL: server.url,
      token: actor.token,
      onRefused: () => (actor.isRefused = true),
    });
    const overLink = (call) => (argument) =>
      actor.link === 'offline' ? Promise.reject(new Error('Offline')) : call(argument);
    const push = async (changes) => {
      const reply = await backend.push(changes);
      assert.notEqual(actor.link, 'drops replies');
      if (actor.link === 'dies in a push') actor.device = await actor.device.restart();
      if (actor.link === 'edits in a push') await edit(actor);
      acknowledged.push(
        ...changes.filter((_, index) => reply.results[index].outcome !== 'rejected'),
      );
      return reply;
    };
    return { backend: { pull: overLink(backend.pull), push: overLink(push) } };
  }

  async function sync(actor) {
    if (actor.isRefused) actor.device = await actor.device.restart(await signIn(actor));
    if (actor.link === 'gets 500s') server.failingTokens.add(actor.token);
    await actor.device.sync();
    server.failingTokens.clear();
  }

  const actors = [{}, {}, {}];
  for (const actor of actors) {
    const clockErrorMs = pick(CLOCK_ERRORS_MS);
    actor.device = await openDevice({
      userId: owner.user.id,
      now: () => new Date(server.clock.fixedAt + clockErrorMs),
      ...(await signIn(actor)),
    });
  }

  const events = [
    ...Array(6).fill(edit),
    ...Array(7).fill(sync),
    ...Array(3).fill((actor) => (actor.link = pick(LINKS))),
    async (actor) => (actor.device = await actor.device.restart()),
    () => server.revokeSessions(owner.user),
  ];
  for (let step = 0; step < STEPS; step += 1) {
    server.clock.fixedAt += pick([0, 0, 1, 1000, 10 * MINUTE_MS]);
    await pick(events)(pick(actors));
  }

  // One round to learn of a 401, one to push, and one to pull what the others pushed.
  for (const actor of [...actors, ...actors, ...actors])
    await sync(Object.assign(actor, { link: 'good' }));

  const { changes } = await (await server.account(owner.email)).pull();
  for (const { device } of actors) {
    await device.written();
    const state = (await device.restart()).getState();
    assert.equal(selectBacklog(state), null, `Seed ${seed} left rows unsent`);
    assert.deepEqual(
      byId(selectAllRows(state).map(withoutDeviceFields)),
      byId(changes),
      `Seed ${seed} did not converge`,
    );
  }

  const versions =
    await sql`select data from row_versions where user_id = ${owner.user.id}`.execute(
      server.parts.db,
    );
  const contentOf = ({ updatedAt, ...row }) => JSON.stringify(row, Object.keys(row).sort());
  const held = new Set(
    [...changes.map(({ row }) => row), ...versions.rows.map(({ data }) => data)].map(contentOf),
  );
  for (const { row } of acknowledged)
    assert(held.has(contentOf(row)), `Seed ${seed} lost an acknowledged version`);
  for (const id of savedIds)
    assert(
      changes.some(({ row }) => row.id === id),
      `Seed ${seed} lost a saved record`,
    );
  return acknowledged.length;
}
