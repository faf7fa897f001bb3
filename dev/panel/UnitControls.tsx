import { DEVICE_FAULTS, deviceFault } from '@sunberth/core/alarms/deviceFaults';
import { Chip, Fact } from './Controls';
import type { UnitState } from './state';
import type { Act } from './useWorld';

const faultName = (code: number) =>
  `${code} ${deviceFault(code).key.replace(/[A-Z]/g, ' $&').toLowerCase()}`;

export function UnitControls({ unit, act }: { unit: UnitState; act: Act }) {
  const { id } = unit;
  const setFault = (code: number, raised: boolean) => act({ type: 'fault', id, code, raised });
  return (
    <>
      <Fact label="Serial">{unit.serial}</Fact>
      {unit.channels.length > 0 && (
        <div className="chips">
          {unit.channels.map(({ name, on }, index) => (
            <Chip
              key={name}
              label={name}
              on={on}
              onChange={(on) => act({ type: 'switch', id, index, on })}
            />
          ))}
        </div>
      )}
      <div className="chips trouble">
        <Chip
          label="Wi‑Fi off"
          on={!unit.wifiOn}
          onChange={(off) => act({ type: 'wifi', id, on: !off })}
        />
        <select
          aria-label="Raise a fault"
          value=""
          onChange={({ target }) => setFault(Number(target.value), true)}
        >
          <option value="">Raise a fault</option>
          {Object.values(DEVICE_FAULTS).map(({ code }) => (
            <option key={code} value={code}>
              {faultName(code)}
            </option>
          ))}
        </select>
        {unit.faults.map((code) => (
          <Chip
            key={code}
            label={`${faultName(code)} ×`}
            on
            onChange={() => setFault(code, false)}
          />
        ))}
      </div>
    </>
  );
}
