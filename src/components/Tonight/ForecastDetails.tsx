import type { Forecast } from '@sunberth/core/forecast/outlook';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Rule } from '../ui/Rule';
import { Stat, Stats } from '../ui/Stats';
import { NightChart } from './NightChart';

export function ForecastDetails({
  forecast,
  reservePct,
}: {
  forecast: Forecast;
  reservePct: number;
}) {
  const { t } = useTranslation('rig');
  const format = useFormat();
  const { dawn, enoughFor, recentNights, saveW, withoutSunMs } = forecast;
  const now = format.value('socPct', forecast.socPct);
  const time = format.time(dawn.at);
  const range = `${Math.floor(dawn.lowPct)}–${format.value('socPct', dawn.highPct)}`;
  return (
    <>
      <AppText tone="muted">{t('enoughFor', { enoughFor, recentNights })}</AppText>
      {saveW !== undefined && (
        <Callout
          kind="warning"
          icon="lightbulb-off-outline"
          text={t('save', { watts: format.value('loadW', saveW), time })}
        />
      )}
      {forecast.charging && (
        <Callout kind="info" icon="battery-charging" text={t('stillCharging')} />
      )}
      <NightChart
        path={forecast.path}
        reservePct={reservePct}
        summary={t('chart', { now, range, time })}
      />
      <Rule />
      <Stats>
        <Stat value={now} label={t('now')} />
        <Stat value={range} label={t('atDawn', { time })} />
        {Boolean(withoutSunMs) && (
          <Stat value={format.duration(withoutSunMs ?? 0)} label={t('withoutSun')} />
        )}
      </Stats>
    </>
  );
}
