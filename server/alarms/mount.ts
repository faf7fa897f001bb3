import { getAlarmStatus, listAlarms, setAlarmLevels } from '@sunberth/core/api/alarms';
import { clamp } from 'date-fns/clamp';
import type { ServerContext } from '../context';
import { patrol, PATROL_MS } from './patrol';
import { readStatus, saveLevels } from './status';
import { readAlarms } from './storedAlarms';

export function mountAlarms(context: ServerContext): void {
  const { serve, db, clock, every } = context;

  serve(listAlarms, ({ device, query }) => readAlarms(db, device.id, query.limit, query.before));

  serve(getAlarmStatus, ({ user }) => readStatus(db, user.accountId));

  serve(setAlarmLevels, ({ device, body }) => {
    // A choice dated in the future would overrule every later one.
    const chosenAt = clamp(body.chosenAt, { start: 0, end: clock.now() }).toISOString();
    return saveLevels(db, device.id, { levels: body.levels, chosenAt });
  });

  every(PATROL_MS, 'the alarm patrol', () => patrol(context));
}
