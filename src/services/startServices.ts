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
  const [account, alarms, history, parameters, firmware, rigs] = await Promise.all([
    createAccountService(base),
    createAlarmsService(base),
    createHistoryService(base),
    createParametersService(base),
    createFirmwareService(base),
    createRigsService(base),
  ]);
  const withAlarms = { ...base, alarms };
  const notifications = await createNotificationsService(withAlarms);
  const tonight = createTonightService({ ...base, history, rigs });
  const switches = createSwitchesService(base);

  base.devices.connectKnown();
  void base.cloudDevices.refresh();
  return {
    ...base,
    switches,
    account,
    alarms,
    notifications,
    history,
    parameters,
    firmware,
    rigs,
    tonight,
  };
}
