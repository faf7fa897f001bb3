import { CODES } from '@sunberth/core/alarms/rules';
import { ALARM_PAGE, getAlarmStatus, setAlarmLevels, toEpisode } from '@sunberth/core/api/alarms';
import { DAY, HOUR, MINUTE, SECOND } from '@sunberth/core/clock';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { samplesAfter } from '../../../dev/alarms/samples';
import { startWatchingServer } from '../../../dev/alarms/watchedRig';
import { createHeadlessPlatform } from '../../../dev/phone/headlessPlatform';
import { createDice } from '../../../dev/server/disorder';
import { createPhoneStore } from '../../../dev/world/phoneConditions';
import { startServices } from '../startServices';

let server;
beforeAll(async () => void (server = await startWatchingServer()));
afterAll(() => server.stop());

const eventually = (read) => expect.poll(read, { timeout: 60_000 });

/** The whole app, signed in to a rig's account, once it has that rig's status. */
async function openApp(rig) {
  const phone = createPhoneStore();
  const platform = createHeadlessPlatform({ clock: server.clock, serverUrl: server.url, phone });
  const services = await startServices(platform);
  onTestFinished(() => phone.setState({ foreground: false }));
  await services.account.signIn({ email: rig.owner.email, password: rig.owner.password });
  await eventually(() => Object.keys(services.alarms.store.getState())).not.toEqual([]);

  const { id } = services.devices.byCloudId(rig.params.id);
  return {
    ...services,
    id,
    phone,
    view: (of = services) => of.alarms.store.getState()[id],
    hear: (samples) => samples.forEach((one) => services.devices.events.emit('sample', id, one)),
  };
}

const serverLevels = async (rig) =>
  (await rig.phone.cloud.call(getAlarmStatus, {}))[0].chosen?.levels;

test('phone and server give the same alarms for the same samples, and the list shows each once', async () => {
  const rig = await server.addRig();
  const app = await openApp(rig);
  const levels = { lowPct: 35, criticalPct: 15 };
  app.alarms.setLevels(app.id, levels);
  await eventually(() => serverLevels(rig)).toEqual(levels);
  app.phone.setState({ foreground: false });

  const { below } = createDice(6);
  const stretches = Array.from({ length: 100 }, () => [
    (1 + below(25)) * 30 * SECOND,
    {
      socPct: below(8) ? below(70) : undefined,
      batteryA: below(20) - 8,
      cellMinC: below(12) - 5,
      cellMinV: 3.201,
      cellMaxV: below(2) ? 3.215 : 3.402,
      freshTankPct: below(50),
      greyTankPct: 50 + below(50),
      blackTankPct: 50 + below(50),
      faults: [214, 303].filter(() => below(4) === 0),
    },
  ]);
  const samples = samplesAfter(server.clock.now(), ...stretches);
  server.clock.set(samples.at(-1).at);

  app.hear(samples);
  while (samples.length > 0) await rig.send(samples.splice(0, 1 + below(200)));
  const onServer = new Set((await rig.alarms({ limit: 1000 })).map(toEpisode));
  const onPhone = () => new Set([...app.view().active, ...app.view().past]);
  expect(new Set([...onServer].map(({ code }) => code)).size).toBe(9);
  expect(onPhone()).toEqual(onServer);

  await app.alarms.refresh(app.id);
  await app.alarms.loadOlder(app.id);
  expect(onPhone()).toEqual(onServer);
});

test('a day of wobble is one alarm and one notification, at the cost of few writes', async () => {
  const rig = await server.addRig();
  const app = await openApp(rig);
  const start = server.clock.now();
  const samples = Array.from({ length: DAY / (2 * SECOND) }, (_, i) => ({
    at: start + i * 2 * SECOND,
    values: { socPct: Math.round(20 + 3 * Math.sin(i / 7)) },
  }));
  server.skip(DAY);

  const writes = vi.spyOn(app.platform.storage, 'set');
  const renders = vi.fn();
  app.alarms.store.subscribe(renders);
  app.hear(samples);
  expect(renders.mock.calls.length).toBeLessThan(5);
  await rig.send(samples.filter((_, i) => i % 15 === 0));
  await app.alarms.refresh(app.id);

  expect(app.view()).toMatchObject({ active: [{ code: CODES.batteryLow }], past: [] });
  expect(await rig.heard()).toEqual(['Camper: Battery low']);
  expect(writes.mock.calls.filter(([key]) => key.startsWith('alarm')).length).toBeLessThan(150);
});

test('active alarms of 80 devices come with one request, and outlast a restart', async () => {
  const rig = await server.addRig();
  await Promise.all(Array.from({ length: 79 }, () => server.addDevice(rig.owner)));
  const app = await openApp(rig);
  await rig.live(MINUTE, { faults: [101, 214, 10] });

  const calls = vi.spyOn(app.cloud, 'call');
  await app.cloudDevices.refresh();
  const worstFirst = [{ code: 214 }, { code: 101 }, { code: 10 }];
  await eventually(() => app.view().active).toMatchObject(worstFirst);
  expect(calls.mock.calls.filter(([{ path }]) => path.includes(':id/alarm'))).toEqual([]);

  app.phone.setState({ foreground: false });
  expect(app.view(await startServices(app.platform)).active).toMatchObject(worstFirst);
});

test('levels that failed to reach the server are sent later, unless another phone chose since', async () => {
  const rig = await server.addRig();
  const app = await openApp(rig);
  const chooseOffline = (lowPct) => {
    vi.spyOn(app.cloud, 'call').mockRejectedValueOnce(new Error('no signal'));
    app.alarms.setLevels(app.id, { lowPct, criticalPct: 10 });
    server.skip(HOUR);
  };

  chooseOffline(30);
  await app.alarms.refresh(app.id);
  expect(await serverLevels(rig)).toMatchObject({ lowPct: 30 });

  chooseOffline(40);
  const levels = { lowPct: 50, criticalPct: 25 };
  const chosenAt = new Date(server.clock.now() - MINUTE).toISOString();
  await rig.phone.cloud.call(setAlarmLevels, { params: rig.params, body: { levels, chosenAt } });
  await app.alarms.refresh(app.id);
  expect(app.view()).toMatchObject({ levels, levelsUnsent: false });
});

test('5,000 alarms open with one page, and sign-out leaves none on the phone', async () => {
  const rig = await server.addRig();
  await server.db.query(
    `INSERT INTO alarms (device_id, code, raised_at, cleared_at)
     SELECT $1, 303, to_timestamp(n * 3600), to_timestamp(n * 3600 + 60) FROM generate_series(1, 5000) n`,
    [rig.params.id],
  );
  const app = await openApp(rig);
  await app.alarms.refresh(app.id);
  expect(app.view().past).toHaveLength(ALARM_PAGE);
  await Promise.all([app.alarms.loadOlder(app.id), app.alarms.loadOlder(app.id)]);
  expect(app.view().past).toHaveLength(2 * ALARM_PAGE);

  await app.account.signOut();
  expect(await app.storage.keys('alarms/')).toEqual([]);
});
