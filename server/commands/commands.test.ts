import { pollCommands, postReadBack, setSwitch } from '@sunberth/core/api/commands';
import { getTelemetry, unbindDevice } from '@sunberth/core/api/devices';
import { HOUR, SECOND } from '@sunberth/core/clock';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createApiCaller } from '../../dev/server/apiCaller';
import { reporter } from '../../dev/server/reporting';
import { startTestServer } from '../../dev/server/testServer';
import { createVirtualClock } from '../../dev/virtualClock';
import { UNIT_LIMITS } from '../http/admission';
import { startServer } from '../startServer';

const clock = createVirtualClock();
const timers = vi.spyOn(clock, 'after');
let server, otherServer, owner, device, unit;

beforeAll(async () => {
  server = await startTestServer({ clock });
  otherServer = await startServer(server.settings, { clock });
  owner = await server.addAccount();
});
afterAll(async () => {
  await clock.advance(5 * SECOND);
  await otherServer.stop();
  await server.stop();
});

// The phone and the unit reach different servers.
beforeEach(async () => {
  device = await server.addDevice(owner);
  unit = createApiCaller(otherServer.url, device.secret);
  await reporter(clock)(unit, [{ at: clock.now(), values: {}, switches: [false, false] }]);
  await clock.advance(SECOND);
});

const tap = ({ index = 1, inMs = 5 * SECOND } = {}) => ({
  params: { id: device.id, index },
  body: {
    commandId: randomUUID(),
    on: true,
    expiresAt: new Date(clock.now() + inMs).toISOString(),
  },
});
const send = (request) => owner.call(setSwitch, request).catch((error) => error);
const poll = (cursor, waitS = 0) => unit.call(pollCommands, { query: { cursor, waitS } });
const readBack = ({ commandId }, switches, from = unit) =>
  from.call(postReadBack, {
    params: { commandId },
    body: {
      sentAt: clock.now(),
      intervalS: 30,
      samples: [{ at: clock.now(), values: {}, switches }],
    },
  });

/** Makes a request, and resolves once the server is holding it for `holdMs`. */
async function held(holdMs, request) {
  timers.mockClear();
  const answer = request();
  await vi.waitFor(() => expect(timers).toHaveBeenCalledWith(holdMs, expect.anything()), 60_000);
  return { answer };
}
const issue = (request = tap()) => held(5 * SECOND, () => send(request));

test('a command wakes a poll on another server, and only the read-back confirms it', async () => {
  const { cursor } = await poll();
  const parked = await held(25 * SECOND, () => poll(cursor, 25));
  await clock.advance(7 * SECOND);
  const { answer } = await issue();

  const { commands } = await parked.answer;
  expect(commands).toMatchObject([{ index: 1, on: true, runWithinMs: 12 * SECOND }]);
  await readBack(commands[0], [false, true]);

  expect((await answer).switches).toEqual([false, true]);
  expect(await owner.call(getTelemetry, { params: device })).toEqual(await answer);
});

test('a switch changed on the panel meanwhile is reported as it stands', async () => {
  const { answer } = await issue();
  await readBack((await poll(0)).commands[0], [true, false]);

  expect((await answer).switches).toEqual([true, false]);
});

test('a command that nobody reads back fails after 5 s and is not handed out later', async () => {
  const { answer } = await issue(tap({ inMs: 50 * SECOND }));
  await clock.advance(4 * SECOND);
  expect((await poll(0)).commands).toMatchObject([{ runWithinMs: SECOND }]);
  await clock.advance(SECOND);

  expect((await answer).code).toBe('command_timeout');
  expect((await poll(0)).commands).toEqual([]);
});

test.each([
  ['was held up on the road', { inMs: 0 }, 'command_timeout'],
  ['would stay valid for an hour', { inMs: HOUR }, 'clock_wrong'],
  ['names a channel that the unit lacks', { index: 2 }, 'unknown_channel'],
])('a request that %s never reaches the unit', async (_, options, code) => {
  expect((await send(tap(options))).code).toBe(code);
  expect((await poll(0)).commands).toEqual([]);
});

test('a repeated request runs once, and each copy gets the read-back', async () => {
  const request = tap();
  const first = await issue(request);
  const { cursor, commands } = await poll(0);
  const second = await issue(request);
  expect((await poll(cursor)).commands).toEqual([]);

  await readBack(commands[0], [false, true]);
  for (const answer of [first.answer, second.answer, send(request)]) {
    expect((await answer).switches).toEqual([false, true]);
  }
  expect((await poll(0)).commands).toEqual([]);
});

test('a lost answer to a poll loses no command, and a restarted unit repeats none', async () => {
  await issue(tap({ index: 1 }));
  await issue(tap({ index: 0 }));
  const lost = await poll(0);
  expect(lost.commands.map(({ index }) => index)).toEqual([1, 0]);
  expect(await poll(0)).toEqual(lost);

  expect(await poll()).toEqual({ cursor: lost.cursor, commands: [] });
});

test('another unit can neither see nor confirm a command', async () => {
  const stranger = await server.addDevice(await server.addAccount());
  const request = tap();
  const { answer } = await issue(request);

  expect((await stranger.call(pollCommands, { query: { cursor: 0, waitS: 0 } })).commands).toEqual(
    [],
  );
  await readBack(request.body, [true, true], stranger);
  expect((await poll(0)).commands).toHaveLength(1);
  await clock.advance(5 * SECOND);
  expect((await answer).code).toBe('command_timeout');
});

test('unbinding withdraws the owner’s open commands', async () => {
  await issue();
  await owner.call(unbindDevice, { params: device });

  expect((await poll(0)).commands).toEqual([]);
});

test('a server that is stopping still waits for the read-back of a command it took', async () => {
  const leaving = await startServer(server.settings, { clock });
  const phone = createApiCaller(leaving.url, owner.accessToken);
  const { answer } = await held(5 * SECOND, () => phone.call(setSwitch, tap()));

  const stopped = leaving.stop();
  await readBack((await poll(0)).commands[0], [false, true]);

  expect((await answer).switches).toEqual([false, true]);
  await stopped;
});

test('a unit that has used up its reports on a backlog can still be switched', async () => {
  const report = () => reporter(clock)(unit, [], { sentAt: 0 }).catch(({ code }) => code);
  for (let n = 0; n < UNIT_LIMITS.requestsPerMinute; n++) await report();
  expect(await report()).toBe('rate_limited');

  const answer = send(tap());
  const { commands } = await poll(0, 25);
  await readBack(commands[0], [false, true]);
  expect(await answer).toMatchObject({ switches: [false, true] });
});
