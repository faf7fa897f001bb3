import { findBlocks, MIN_RSSI_DBM, MIN_SOC_PCT } from '@sunberth/core/firmware/gates';
import type { FirmwareJob } from '@sunberth/core/firmware/job';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Callout } from '../ui/Callout';

/** How a job ended, and what to do about it. Nothing while it runs. */
export function JobOutcome({
  job: { state, error, readings = {}, targetVersion },
}: {
  job: FirmwareJob;
}) {
  const { t } = useTranslation('firmware');
  const format = useFormat();
  if (state === 'done') {
    return <Callout kind="success" title={t('updated', { version: targetVersion })} />;
  }
  if (!error) return null;
  if (error === 'cancelled') return <Callout kind="info" text={t('failure.cancelled')} />;
  if (error !== 'blocked') {
    return <Callout kind="fault" title={t('failed')} text={t(`failure.${error}`)} />;
  }

  const figures = {
    // Rounded down, so that 29.6 % never reads as the 30 % that is needed.
    soc: format.value('socPct', Math.floor(readings.socPct ?? 0)),
    leastSoc: format.value('socPct', MIN_SOC_PCT),
    rssi: format.number(readings.rssi ?? 0),
    leastRssi: format.number(MIN_RSSI_DBM),
  };
  const reasons = findBlocks(readings).map((block) => t(`block.${block}`, figures));
  return <Callout kind="warning" title={t('blocked')} text={reasons.join('\n')} />;
}
