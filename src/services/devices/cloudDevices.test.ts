import { listDevices } from '@sunberth/core/api/devices';
import { SECOND } from '@sunberth/core/clock';
import { expect, test, vi } from 'vitest';
import { createHeadlessPlatform } from '../../../dev/phone/headlessPlatform';
import { createVirtualClock } from '../../../dev/virtualClock';
import { createBaseServices } from '../baseServices';

const camper = {
  id: '1',
  serial: 'CU4-A',
  model: 'CU4',
  type: 'cu4',
  nickname: 'Camper',
  firmwareVersion: '1.0.0',
  capabilities: ['wifi'],
  channelNames: [],
  boundAt: '2027-01-01T00:00:00Z',
};
const reported = (ts, socPct, ageMs = 0) => ({
  ...camper,
  telemetry: { deviceId: '1', ts, ageMs, intervalS: 30, values: { socPct } },
});

async function signedIn(bindings) {
  const clock = createVirtualClock();
  const services = await createBaseServices(createHeadlessPlatform({ clock }));
  const call = vi.spyOn(services.cloud, 'call').mockResolvedValue(bindings);
  services.cloud.store.setState({ signedIn: true });
  await clock.advance(0);
  return { ...services, clock, call };
}

test.each([
  ['a bind', [], ({ cloudDevices }) => cloudDevices.adopt(camper), [camper]],
  ['a sign-out', [camper], ({ cloudDevices }) => cloudDevices.clear(), []],
])('a list that was on its way does not undo %s', async (_, before, act, after) => {
  const app = await signedIn(before);
  let arrive;
  app.call
    .mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)))
    .mockResolvedValue(after);
  await app.clock.advance(30 * SECOND);
  act(app);
  await app.clock.advance(0);
  arrive(before);
  await app.clock.advance(0);
  expect(app.devices.list()).toHaveLength(after.length);
});

test('a rename with no signal shows at once and reaches the account later', async () => {
  const { cloudDevices, devices, call, clock } = await signedIn([camper]);
  call.mockRejectedValue(new Error('unreachable'));
  cloudDevices.rename('CU4-A', 'Bertha');
  await clock.advance(SECOND);
  expect(devices.get('CU4-A').cloud.nickname).toBe('Bertha');

  const onServer = { ...camper };
  call.mockImplementation(async (route, { body }) =>
    route === listDevices ? [onServer] : Object.assign(onServer, body),
  );
  await clock.advance(10 * SECOND);
  expect(onServer.nickname).toBe('Bertha');
  expect(devices.get('CU4-A').cloud).toMatchObject({ nickname: 'Bertha', renamed: false });
});

test("age comes from the server, whatever the phone's clock says, and never goes back", async () => {
  const { cloudDevices, telemetry, call, clock } = await signedIn([
    reported('2030-01-01T00:01:00Z', 61, 80 * SECOND),
  ]);
  expect(telemetry.status('CU4-A')).toMatchObject({ connection: 'wifi', stale: false });

  call.mockResolvedValue([reported('2030-01-01T00:00:30Z', 62)]);
  await cloudDevices.refresh();
  await clock.advance(11 * SECOND);
  expect(telemetry.status('CU4-A')).toMatchObject({
    stale: true,
    sample: { values: { socPct: 61 } },
  });
});

test('a unit that was bound anew keeps nothing of the binding before', async () => {
  const { cloudDevices, telemetry, call } = await signedIn([reported('2030-01-01T00:01:00Z', 61)]);
  call.mockResolvedValue([{ ...camper, id: '2' }]);
  await cloudDevices.refresh();
  expect(telemetry.status('CU4-A').sample).toBeUndefined();
});

test('the first report after a bind shows within seconds, and then the pace is the usual one', async () => {
  const { cloudDevices, telemetry, call, clock } = await signedIn([]);
  const boundAt = new Date(clock.now()).toISOString();
  call.mockResolvedValue([{ ...camper, boundAt }]);
  cloudDevices.adopt({ ...camper, boundAt });
  await clock.advance(SECOND);

  call.mockResolvedValue([{ ...reported(boundAt, 61), boundAt }]);
  await clock.advance(3 * SECOND);
  expect(telemetry.status('CU4-A').connection).toBe('wifi');

  call.mockClear();
  await clock.advance(25 * SECOND);
  expect(call).not.toHaveBeenCalled();
});
