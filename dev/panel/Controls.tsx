import { useState, type PropsWithChildren } from 'react';

export function Card({
  title,
  note,
  children,
}: PropsWithChildren<{ title: string; note?: string }>) {
  return (
    <section className="card" aria-label={title}>
      <header>
        <h2>{title}</h2>
        <span className="note">{note}</span>
      </header>
      {children}
    </section>
  );
}

interface ChipProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Chip({ label, on, onChange }: ChipProps) {
  return (
    <button aria-pressed={on} onClick={() => onChange(!on)}>
      {label}
    </button>
  );
}

interface SliderProps {
  label: string;
  value: number;
  range: [min: number, max: number, step: number];
  format: (value: number) => string;
  onChange: (value: number) => void;
}

export function Slider({ label, value, range: [min, max, step], format, onChange }: SliderProps) {
  // While it is dragged, the world's answers must not pull the thumb back.
  const [dragged, setDragged] = useState<number>();
  return (
    <label className="row">
      <span>{label}</span>
      <input
        type="range"
        {...{ min, max, step }}
        value={dragged ?? value}
        onChange={({ target }) => {
          setDragged(target.valueAsNumber);
          onChange(target.valueAsNumber);
        }}
        onPointerLeave={() => setDragged(undefined)}
        onBlur={() => setDragged(undefined)}
      />
      <output>{format(dragged ?? value)}</output>
    </label>
  );
}

export function Fact({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <p className="row">
      <span>{label}</span>
      <code>{children}</code>
    </p>
  );
}
