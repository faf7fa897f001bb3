import { DEFAULT_LEVELS } from '@sunberth/core/alarms/levels';
import type { Route } from '@sunberth/core/api/route';
import { DAY } from '@sunberth/core/clock';
import { z } from 'zod';

export const REQUEST_PARTS = ['params', 'query', 'body'] as const;
export type ExampleRequest = Partial<
  Record<(typeof REQUEST_PARTS)[number], Record<string, unknown>>
>;

const UUID = '7b0f6f0e-3c1a-4d55-9a57-0d2f4c9b8e11';

/** A good value for each field of the API, by name. None makes a route wait. */
function exampleFields({ id, serial }: { id: string; serial: string }, now: number) {
  const today = now - (now % DAY);
  return {
    id,
    deviceId: id,
    serial,
    nickname: 'Example',
    email: 'example@example.com',
    password: 'an example',
    newPassword: 'another example',
    refreshToken: 'example',
    code: '12345678',
    locale: 'en',
    theme: 'dark',
    timeZone: 'Europe/Berlin',
    index: 0,
    on: true,
    commandId: UUID,
    expiresAt: new Date(now + 20).toISOString(),
    sentAt: now,
    intervalS: 30,
    samples: [{ at: now, values: { socPct: 73.25, solarW: 311 }, switches: [false], faults: [] }],
    description: { firmwareVersion: '1.0.0', capabilities: ['switches'], channelNames: ['Pump'] },
    metric: 'solarW',
    range: 'day',
    date: new Date(now).toISOString().slice(0, 10),
    zone: 'UTC',
    from: today - DAY,
    to: today + DAY,
    before: `${now + DAY}-1`,
    limit: 10,
    levels: DEFAULT_LEVELS,
    chosenAt: new Date(now).toISOString(),
    enabled: true,
    alarmSeverityMin: 'info',
    mutedTypes: [],
    token: UUID,
    pushToken: UUID,
    cursor: 0,
    waitS: 0,
    model: 'CU4',
    version: '1.0.0',
  };
}

/** A well-formed request about one device, for tests that go through every route. */
export function exampleRequest(
  route: Route,
  device: { id: string; serial: string },
  now = Date.now(),
) {
  const fields = Object.entries(exampleFields(device, now));
  const request: ExampleRequest = {};
  for (const part of REQUEST_PARTS) {
    const schema = route[part];
    if (!schema) continue;
    const names = Object.keys(z.toJSONSchema(schema, { io: 'input' }).properties ?? {});
    request[part] = Object.fromEntries(fields.filter(([name]) => names.includes(name)));
    const { error } = schema.safeParse(request[part]);
    if (error) throw new Error(`Add an example for ${route.path}:\n${z.prettifyError(error)}`);
  }
  return request;
}
