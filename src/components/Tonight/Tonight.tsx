import { NIGHTS_NEEDED } from '@sunberth/core/forecast/nightUse';
import type { Outlook } from '@sunberth/core/forecast/outlook';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useDerived } from '../../hooks/useDerived';
import { useFormat } from '../../hooks/useFormat';
import type { Device } from '../../services/devices/device';
import { ConnectionStrip } from '../Connection/ConnectionStrip';
import { OfflineCause } from '../Connection/OfflineCause';
import { useGroupOf } from '../Rig/useRig';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Page } from '../ui/Page';
import { Rule } from '../ui/Rule';
import { Stat, Stats } from '../ui/Stats';
import { BankRows } from './BankRows';
import { ForecastDetails } from './ForecastDetails';
import { TrackRecord } from './TrackRecord';
import { useOutlook, verdictOf } from './useOutlook';
import { VerdictHeading } from './VerdictHeading';

function Learning({ nights, socPct, atThisLoadMs }: Extract<Outlook, { kind: 'learning' }>) {
  const { t } = useTranslation('rig');
  const format = useFormat();
  return (
    <>
      <AppText tone="muted">{t('learning', { nights, needed: NIGHTS_NEEDED })}</AppText>
      <Rule />
      <Stats>
        <Stat value={format.value('socPct', socPct)} label={t('now')} />
        {atThisLoadMs !== undefined && (
          <Stat value={format.duration(atThisLoadMs)} label={t('atThisLoad')} />
        )}
      </Stats>
    </>
  );
}

export function Tonight({ device }: { device: Device }) {
  const { t } = useTranslation('rig');
  const { history, rigs, tonight } = useServices();
  const group = useGroupOf(device.id);
  const outlook = useOutlook(group, (whole) => whole);
  const bank = useDerived(rigs.store, () => tonight.bankOf(group));
  const stale = outlook?.kind === 'stale';

  useEffect(() => group.deviceIds.forEach((id) => void history.sync(id)), [history, group]);

  return (
    <Page wide top={stale && <ConnectionStrip device={device} />}>
      <Columns
        first={
          <>
            <Card>
              <VerdictHeading verdict={verdictOf(outlook)} />
              {outlook?.kind === 'forecast' && (
                <ForecastDetails forecast={outlook} reservePct={bank.reservePct} />
              )}
              {outlook?.kind === 'learning' && <Learning {...outlook} />}
              {outlook?.kind === 'needsCapacity' && (
                <AppText tone="muted">{t('needsCapacity')}</AppText>
              )}
              {stale && <AppText tone="muted">{t('stale')}</AppText>}
            </Card>
            {stale && <OfflineCause device={device} />}
          </>
        }
        second={
          <>
            {outlook?.kind === 'forecast' && <TrackRecord {...outlook.record} />}
            <BankRows groupId={group.id} bank={bank} />
          </>
        }
      />
    </Page>
  );
}
