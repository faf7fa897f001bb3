import type { Values } from '@sunberth/core/values';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useDerived } from '../../hooks/useDerived';
import type { Rig } from '../../services/rigs/rigsService';
import { FlowDiagram } from '../Flow/FlowDiagram';
import { Badge } from '../ui/Badge';
import { useNameList } from './useRig';

const DRAWN = ['socPct', 'solarW', 'alternatorW', 'shoreW', 'loadW'] as const;

/** The rig's flow, with what the owner must know to trust it. */
export function RigFlow({ rig }: { rig: Rig }) {
  const { t } = useTranslation('rig');
  const { rigs, telemetry } = useServices();
  const listNames = useNameList();
  const { values, stale, missing, estimated } = useDerived(telemetry.store, () => {
    const { figures, stale, missing } = rigs.picture(rig);
    const values: Values = {};
    for (const key of DRAWN) {
      const figure = figures[key];
      if (figure) values[key] = figure.value && Math.round(figure.value);
    }
    return { values, stale, missing, estimated: figures.socPct?.how === 'estimated' };
  });
  return (
    <>
      <FlowDiagram values={values} stale={stale} />
      {estimated && <Badge icon="approximately-equal" tone="muted" label={t('estimated')} />}
      {missing.length > 0 && (
        <Badge
          icon="link-variant-off"
          tone="warning"
          label={t('missing', { names: listNames(missing) })}
        />
      )}
    </>
  );
}
