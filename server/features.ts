import { mountAccounts } from './accounts/mount';
import type { Sessions } from './accounts/sessions';
import { mountAlarms } from './alarms/mount';
import { createAlarmWatcher } from './alarms/watcher';
import { mountCommands } from './commands/mount';
import type { ServerContext } from './context';
import { mountDevices } from './devices/mount';
import { mountFirmware } from './firmware/mount';
import { mountHistory } from './history/mount';
import { mountNotifications } from './notifications/mount';
import { mountReports } from './reports/mount';
import { createReportStore } from './reports/storeReports';

/** Express tries routes in order, so the units' come first. */
export function mountFeatures(context: ServerContext, sessions: Sessions): void {
  const storeReport = createReportStore(context, createAlarmWatcher(context));
  mountReports(context, storeReport);
  mountCommands(context, storeReport);
  mountAccounts(context, sessions);
  mountDevices(context);
  mountHistory(context);
  mountAlarms(context);
  mountNotifications(context);
  mountFirmware(context);
}
