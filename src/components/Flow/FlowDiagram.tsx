import type { Values } from '@sunberth/core/values';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { Stat, Stats } from '../ui/Stats';
import { useLargeText } from '../ui/useTextScale';
import { ChargeRing } from './ChargeRing';
import { FlowNode, type FLOW_LOOKS } from './FlowNode';

type Flow = keyof typeof FLOW_LOOKS;

const SOURCES: Flow[] = ['solarW', 'alternatorW', 'shoreW'];

interface Props {
  /** A flow is drawn if its key is there, and shows a dash if its value is undefined. */
  values: Pick<Values, Flow | 'socPct'>;
  stale: boolean;
}

/** Sources, battery and loads, from left to right. */
export function FlowDiagram({ values, stale }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { cramped } = useLayout();
  // Solar and loads keep their places at 0 W; the engine and shore power come and go.
  const isDrawn = (flow: Flow) =>
    flow in values && (values[flow] !== 0 || flow === 'solarW' || flow === 'loadW');

  if (useLargeText()) {
    return (
      <>
        <ChargeRing socPct={values.socPct} size={140} stale={stale} />
        <Stats>
          {[...SOURCES, 'loadW' as const].filter(isDrawn).map((flow) => (
            <Stat
              key={flow}
              value={format.value(flow, values[flow])}
              label={t(`flow.${flow}`)}
              tone={stale ? 'muted' : 'text'}
            />
          ))}
        </Stats>
      </>
    );
  }

  const nodes = (...flows: Flow[]) => (
    <View style={flows.some(isDrawn) ? styles.side : styles.margin}>
      {flows.filter(isDrawn).map((flow, index, { length }) => (
        <FlowNode
          key={flow}
          flow={flow}
          watts={values[flow]}
          stale={stale}
          tilt={(cramped ? 0 : 40) * ((length - 1) / 2 - index)}
        />
      ))}
    </View>
  );
  return (
    <View style={styles.diagram}>
      {nodes(...SOURCES)}
      <ChargeRing socPct={values.socPct} size={cramped ? 96 : 120} stale={stale} />
      {nodes('loadW')}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { flexDirection: 'row', alignItems: 'center', gap: 2, marginHorizontal: -10 },
  margin: { flex: 0.45 },
  side: { flex: 1, gap: 10 },
});
