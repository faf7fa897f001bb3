import { useState } from 'react';
import { AccountCard } from './AccountCard';
import { Card } from './Controls';
import { DumpCard } from './DumpCard';
import { PhoneCard } from './PhoneCard';
import { RadioControls } from './RadioControls';
import { RigCard } from './RigCard';
import { UnitControls } from './UnitControls';
import { useWorld } from './useWorld';

export function Panel() {
  const { state, problem, act } = useWorld();
  const [width, setWidth] = useState(390);
  const [starts, setStarts] = useState(0);

  return (
    <main className="desk">
      <iframe key={starts} className="phone" title="Sunberth" src="/app" width={width} />
      {state && (
        <div className="cards">
          <PhoneCard
            phone={state.phone}
            act={act}
            width={width}
            onWidth={setWidth}
            onRestart={() => setStarts(starts + 1)}
          />
          <RigCard rig={state.rig} act={act} />
          <AccountCard account={state.account} />
          <DumpCard act={act} />
          {state.radios.map((radio) => (
            <Card
              key={radio.name}
              title={radio.label}
              note={radio.connected ? `${radio.name} · connected` : radio.name}
            >
              {radio.unit && <UnitControls unit={radio.unit} act={act} />}
              <RadioControls radio={radio} act={act} />
            </Card>
          ))}
        </div>
      )}
      {problem && <p role="alert">{problem}</p>}
    </main>
  );
}
