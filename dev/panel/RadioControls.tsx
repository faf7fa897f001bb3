import type { RadioConditions } from '../world/nearbyRadio';
import { Chip, Slider } from './Controls';
import type { PanelState } from './state';
import type { Act } from './useWorld';

type Value = boolean | number;

const TROUBLES: [label: string, condition: keyof RadioConditions, bad: Value, good: Value][] = [
  ['Silent', 'silent', true, false],
  ['Out of range', 'inRange', false, true],
  ['Another phone', 'heldByOtherPhone', true, false],
  ['Split', 'splitBytes', 3, 0],
  ['Corrupt', 'corrupt', true, false],
];

export function RadioControls({ radio, act }: { radio: PanelState['radios'][number]; act: Act }) {
  const { name, conditions } = radio;
  const set = (change: Partial<RadioConditions>) => act({ type: 'radio', name, change });
  return (
    <>
      <Slider
        label="Signal"
        value={conditions.rssi}
        range={[-100, -30, 1]}
        format={(dBm) => `−${-dBm} dBm`}
        onChange={(rssi) => set({ rssi })}
      />
      <Slider
        label="Reply delay"
        value={conditions.delayMs}
        range={[0, 6000, 100]}
        format={(ms) => `${ms / 1000} s`}
        onChange={(delayMs) => set({ delayMs })}
      />
      <div className="chips trouble">
        {TROUBLES.map(([label, condition, bad, good]) => (
          <Chip
            key={condition}
            label={label}
            on={conditions[condition] !== good}
            onChange={(on) => set({ [condition]: on ? bad : good })}
          />
        ))}
        <button onClick={() => act({ type: 'drop', name })}>Drop link</button>
      </div>
    </>
  );
}
