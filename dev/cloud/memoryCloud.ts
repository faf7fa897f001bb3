import { systemClock } from '@sunberth/core/clock';
import { typeOfModel } from '@sunberth/core/link/advertName';
import { assumedCapabilities, issueCredentials } from '../../server/devices/registry';
import { answerErrors } from '../../server/http/answer';
import { createApp, refuseUnknownPath } from '../../server/http/app';
import { listen } from '../../server/http/listen';
import { createServe } from '../../server/http/serve';
import { createLog } from '../../server/log';
import { mountAccounts } from './accounts';
import { mountAlarms } from './alarms';
import { mountDevices } from './devices';
import { mountFirmware } from './firmware';
import { mountHistory } from './history';
import type { Memory } from './memory';

export type MemoryCloud = Awaited<ReturnType<typeof startMemoryCloud>>;

/** The backend's main routes from memory, for app tests that need no database. */
export async function startMemoryCloud({ clock = systemClock } = {}) {
  const app = createApp({});
  const memory: Memory = {
    clock,
    accounts: new Map(),
    sessions: new Map(),
    units: new Map(),
    devices: new Map(),
    serve: createServe({
      app,
      clock,
      middleware: [],
      findUser(sessionId) {
        const accountId = memory.sessions.get(sessionId);
        return accountId && memory.accounts.has(accountId) ? { accountId, sessionId } : undefined;
      },
      findUnit(secret) {
        const unit = memory.units.get(secret);
        return (
          unit && {
            serial: unit.serial,
            binding: null,
            refreshBinding: () => Promise.resolve(null),
          }
        );
      },
      findDevice({ accountId }, id) {
        const device = memory.devices.get(id);
        return device?.accountId === accountId ? device : undefined;
      },
    }),
  };

  mountAccounts(memory);
  mountDevices(memory);
  mountHistory(memory);
  const controls = { ...mountAlarms(memory), ...mountFirmware(memory) };
  app.use(refuseUnknownPath, answerErrors(clock, createLog('error')));
  const { url, close } = await listen(app, { host: '127.0.0.1', port: 0 });

  return {
    ...controls,
    url,
    stop: close,
    addUnit: (model = 'CU4', type = typeOfModel(model) ?? 'other') => {
      const { serial, secret } = issueCredentials(model);
      const capabilities = assumedCapabilities(type);
      memory.units.set(secret, {
        serial,
        model,
        type,
        capabilities,
        firmwareVersion: null,
        channelNames: [],
      });
      return { serial, secret };
    },
  };
}
