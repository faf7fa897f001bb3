import { useAlarmLook, useAlarms } from './useAlarms';

/** How many alarms are active, with the words and look of the worst. Undefined with none. */
export function useActiveAlarms(deviceId: string) {
  const lookOf = useAlarmLook();
  const worst = useAlarms(
    deviceId,
    ({ active }) => active[0] && { ...active[0], count: active.length },
  );
  return worst && { count: worst.count, ...lookOf(worst) };
}
