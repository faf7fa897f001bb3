import { createAccountService } from './account/accountService';
import { createAlarmsService } from './alarms/alarmsService';
import { createBaseServices } from './baseServices';
import { createFirmwareService } from './firmware/firmwareService';
import { createHistoryService } from './history/historyService';
import { createNotificationsService } from './notifications/notificationsService';
import { createParametersService } from './parameters/parametersService';
import type { Platform } from './platform';
import { createRigsService } from './rigs/rigsService';
import { createTonightService } from './rigs/tonightService';
import { createSwitchesService } from './switches/switchesService';

export type Services = Awaited<ReturnType<typeof startServices>>;

/** Resolves once the stored state is loaded. It waits for no radio and no network. */
export async function startServices(platform: Platform) {
  const base = await createBaseServices(platform);
  const [account, alarms, firmware, rigs] = await Promise.all([
    createAccountService(base),
    createAlarmsService(base),
    createFirmwareService(base),
    createRigsService(base),
  ]);
  const history = createHistoryService(base);
  const services = {
    ...base,
    ...{ account, alarms, firmware, rigs, history },
    switches: createSwitchesService(base),
    parameters: createParametersService(base),
    tonight: createTonightService({ ...base, history, rigs }),
    notifications: await createNotificationsService({ ...base, alarms }),
  };

  base.devices.connectKnown();
  void base.cloudDevices.refresh();
  return services;
}
