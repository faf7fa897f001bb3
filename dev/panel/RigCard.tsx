import { HOUR } from '@sunberth/core/clock';
import { Card, Slider } from './Controls';
import type { PanelState } from './state';
import type { Act } from './useWorld';

const percent = (value: number) => `${Math.round(value)} %`;
const timeOfDay = (hour: number) => new Date(hour * HOUR).toISOString().slice(11, 16);

export function RigCard({ rig, act }: { rig: PanelState['rig']; act: Act }) {
  return (
    <Card title="Rig" note={`Solar ${rig.solarW} W · loads ${rig.loadW} W`}>
      <Slider
        label="Charge"
        value={rig.socPct}
        range={[0, 100, 1]}
        format={percent}
        onChange={(socPct) => act({ type: 'rig', change: { socPct } })}
      />
      <Slider
        label="Time of day"
        value={rig.hour}
        range={[0, 23.75, 0.25]}
        format={timeOfDay}
        onChange={(hour) => act({ type: 'rig', change: { hour } })}
      />
      <Slider
        label="Fresh water"
        value={rig.freshTankPct}
        range={[0, 100, 1]}
        format={percent}
        onChange={(freshTankPct) => act({ type: 'rig', change: { freshTankPct } })}
      />
    </Card>
  );
}
