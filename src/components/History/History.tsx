import type { Metric } from '@sunberth/core/energy/bucket';
import { rangeSchema, type Range } from '@sunberth/core/energy/periods';
import { add } from 'date-fns/add';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../hooks/useClock';
import { useHeaderActions } from '../../hooks/useHeaderActions';
import type { Device } from '../../services/devices/device';
import { Columns } from '../ui/Columns';
import { Page } from '../ui/Page';
import { Segmented } from '../ui/Segmented';
import { ChartCard } from './ChartCard';
import { DailyEnergy } from './DailyEnergy';
import { ExportMenu } from './ExportMenu';
import { NoHistory } from './NoHistory';
import { OwnDayList } from './OwnDayList';
import { firstMetric } from './series';
import { SyncFailure, SyncStrip } from './SyncStatus';
import { useHistoryView } from './useHistoryView';

export function History({ device }: { device: Device }) {
  const { t } = useTranslation('history');
  const today = useClock((now) => startOfDay(now).getTime());
  const [range, setRange] = useState<Range>('day');
  const [date, setDate] = useState(today);
  const [chosenMetric, setMetric] = useState<Metric>();
  const { view, retry } = useHistoryView(device, range, date);
  const shown = typeof view === 'object' && !view.empty ? view : undefined;

  useHeaderActions(
    useMemo(() => shown && <ExportMenu device={device} view={shown} />, [device, shown]),
  );

  // Both are stable, so that a tap does not draw the old chart again before the new one.
  const step = useCallback(
    (unit: Range, by: number) =>
      setDate((from) => Math.min(add(from, { [`${unit}s`]: by }).getTime(), today)),
    [today],
  );
  const openDay = useCallback((start: number) => {
    setRange('day');
    setDate(start);
  }, []);

  const metric = chosenMetric ?? firstMetric(device.type, shown?.listed ?? []);
  return (
    <Page wide top={<SyncStrip device={device} updatedAt={shown?.updatedAt} />}>
      <SyncFailure device={device} onRetry={retry} />
      {shown ? (
        <Columns
          first={
            <>
              <Segmented
                label={t('range.label')}
                options={rangeSchema.options.map((value) => ({
                  value,
                  label: t(`range.${value}`),
                }))}
                value={range}
                onChange={setRange}
              />
              <ChartCard
                view={shown}
                metric={metric}
                seenLiveOnly={!device.serial}
                onMetric={setMetric}
                onStep={step}
              />
            </>
          }
          second={
            <>
              {shown.ownDays && <OwnDayList {...shown.ownDays} metric={metric} now={shown.at} />}
              <DailyEnergy view={shown} metric={metric} onDay={openDay} />
            </>
          }
        />
      ) : (
        <NoHistory
          device={device}
          state={typeof view === 'object' ? 'empty' : view}
          onRetry={retry}
        />
      )}
    </Page>
  );
}
