import type { Metric } from '@sunberth/core/energy/bucket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { OwnDays } from '../../services/history/dailyLogSource';
import { ActionButton } from '../ui/ActionButton';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { EnergyRow } from './EnergyRow';

const FIRST_DAYS = 7;
const MORE_DAYS = 30;
const TONES = { solar: 'solar', charge: 'battery', load: 'load' } as const;

/** The days that a stock unit counts itself. */
export function OwnDayList({
  days,
  readAt,
  metric,
  now,
}: OwnDays & { metric: Metric; now: number }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const [count, setCount] = useState(FIRST_DAYS);
  const wanted = [metric === 'loadW' ? 'load' : 'solar', 'solar', 'charge'] as const;
  const flow = wanted.find((name) => days.some((day) => day[`${name}Wh`] !== undefined)) ?? 'load';
  const name = t(`flow.${flow}`);
  const shown = days.slice(0, count).map((day) => ({ ...day, wh: day[`${flow}Wh`] }));
  const fullWh = Math.max(...shown.map(({ wh }) => wh ?? 0));

  return (
    <Section
      icon="calendar-blank-outline"
      title={t('ownDays.title')}
      caption={t('ownDays.caption', { flow: name, moment: format.moment(readAt, now) })}
    >
      <RowGroup>
        {shown.map(({ daysAgo, wh }) => (
          <EnergyRow
            key={daysAgo}
            label={daysAgo === 0 ? t('ownDays.current') : t('ownDays.before', { count: daysAgo })}
            shortfall={daysAgo === 0 ? t('daily.soFar') : undefined}
            bars={[{ name, wh, tone: TONES[flow] }]}
            fullWh={fullWh}
          />
        ))}
      </RowGroup>
      {count < days.length && (
        <ActionButton
          kind="plain"
          label={t('ownDays.more')}
          onPress={() => setCount(count + MORE_DAYS)}
        />
      )}
    </Section>
  );
}
