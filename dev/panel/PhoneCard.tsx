import type { PhoneConditions } from '../world/phoneConditions';
import { Card, Chip } from './Controls';
import type { PanelState } from './state';
import type { Act } from './useWorld';

const TROUBLES: [label: string, condition: keyof PhoneConditions, when: boolean][] = [
  ['Permission denied', 'permission', false],
  ['Bluetooth off', 'bluetoothOn', false],
  ['Location off', 'locationOn', false],
  ['Not paired', 'paired', false],
  ['Scans throttled', 'scanThrottled', true],
  ['Offline', 'online', false],
  ['In background', 'foreground', false],
];
const WIDTHS = { Small: 320, Phone: 390, Tablet: 820 };

interface PhoneCardProps {
  phone: PanelState['phone'];
  act: Act;
  width: number;
  onWidth: (width: number) => void;
  onRestart: () => void;
}

export function PhoneCard({ phone, act, width, onWidth, onRestart }: PhoneCardProps) {
  return (
    <Card title="Phone" note={phone.keptAwake ? 'Screen kept on' : undefined}>
      <div className="chips">
        {Object.entries(WIDTHS).map(([label, points]) => (
          <Chip key={label} label={label} on={width === points} onChange={() => onWidth(points)} />
        ))}
        <button onClick={onRestart}>Restart app</button>
      </div>
      <div className="chips trouble">
        {TROUBLES.map(([label, condition, when]) => (
          <Chip
            key={condition}
            label={label}
            on={phone[condition] === when}
            onChange={() => act({ type: 'phone', change: { [condition]: !phone[condition] } })}
          />
        ))}
      </div>
      {phone.openedSettings && (
        <p className="note">The app last opened the system’s {phone.openedSettings} settings.</p>
      )}
    </Card>
  );
}
