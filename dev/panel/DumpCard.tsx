import { Card } from './Controls';
import type { Act } from './useWorld';

export function DumpCard({ act }: { act: Act }) {
  async function load(input: HTMLInputElement) {
    for (const file of input.files ?? []) {
      act({ type: 'dump', label: file.name, text: await file.text() });
    }
    input.value = '';
  }

  return (
    <Card title="Register dump" note="Appears in the next scan">
      <input
        type="file"
        accept=".json"
        multiple
        aria-label="Load a register dump"
        onChange={({ target }) => void load(target)}
      />
    </Card>
  );
}
