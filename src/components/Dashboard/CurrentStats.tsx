import { timeAtPresentCurrent } from '@sunberth/core/battery';
import { MINUTE } from '@sunberth/core/clock';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useStatus } from '../../hooks/useStatus';
import { Stat } from '../ui/Stats';
import { useReading } from './useReading';

/** The estimate is too rough for single minutes. */
const STEP_MS = 5 * MINUTE;

/** The battery's current, named by its direction, and the time that follows from it. */
export function CurrentStats({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const { text, tone } = useReading(deviceId, 'batteryA');
  const { direction, time } = useStatus(deviceId, ({ sample, stale }) => {
    const ms = sample && !stale ? timeAtPresentCurrent(sample.values) : undefined;
    return {
      direction: Math.sign(sample?.values.batteryA ?? 0),
      time: ms !== undefined && format.duration(Math.max(1, Math.round(ms / STEP_MS)) * STEP_MS),
    };
  });
  const charging = direction > 0;
  const label = charging ? 'charging' : direction < 0 ? 'discharging' : 'batteryA';
  return (
    <>
      <Stat value={charging ? `+${text}` : text} tone={tone} label={t(`stat.${label}`)} />
      {time && <Stat value={time} label={t(charging ? 'stat.untilFull' : 'stat.atThisLoad')} />}
    </>
  );
}
