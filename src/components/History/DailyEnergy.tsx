import { FLOW_METRIC, type Flow, type Metric } from '@sunberth/core/energy/bucket';
import { recordedPct } from '@sunberth/core/energy/periods';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricTones } from '../../constants/Charts';
import { useFormat } from '../../hooks/useFormat';
import type { HistoryView } from '../../services/history/views';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { EnergyRow } from './EnergyRow';
import { listedFlows } from './series';
import { useHistoryTexts } from './useHistoryTexts';

const SIGNS: Partial<Record<Flow, string>> = { batteryIn: '+', batteryOut: '−' };

interface Props {
  view: HistoryView;
  metric: Metric;
  onDay: (start: number) => void;
}

export const DailyEnergy = memo(function DailyEnergy({
  view: { listed, oldest, at: now },
  metric,
  onDay,
}: Props) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { flowName, share } = useHistoryTexts(now);
  const days = listed.filter(({ start, end }) => start <= now && end > oldest).reverse();
  const flows = listedFlows(metric, days);
  const [firstFlow] = flows;
  if (!firstFlow || days.length === 0) return null;

  const fullWh = Math.max(...days.flatMap(({ wh }) => flows.map((flow) => wh[flow] ?? 0)));
  const legend = flows.map((flow) => [SIGNS[flow], flowName(flow)].filter(Boolean).join('\u00a0'));

  return (
    <Section icon="chart-bar" title={t('daily.title')} caption={legend.join('   ')}>
      <RowGroup>
        {days.map((day) => {
          const seconds = day.metrics[FLOW_METRIC[firstFlow]]?.seconds ?? day.seconds;
          const hasGaps = Math.round(recordedPct(seconds, day, now)) < 100;
          const running = day.end > now ? t('daily.soFar') : undefined;
          return (
            <EnergyRow
              key={day.start}
              label={format.day(day.start)}
              shortfall={hasGaps ? t('daily.recorded', { share: share(seconds, day) }) : running}
              bars={flows.map((flow) => ({
                name: flowName(flow),
                wh: day.wh[flow],
                tone: flow === 'batteryOut' ? 'load' : MetricTones[FLOW_METRIC[flow]],
                sign: SIGNS[flow],
              }))}
              fullWh={fullWh}
              onPress={() => onDay(day.start)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
});
