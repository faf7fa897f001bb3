import { useCallback, useEffect, useState } from 'react';
import type { PanelAction } from './actions';
import type { PanelState } from './state';

const REFRESH_MS = 1000;
const STOPPED = 'The dev process is not answering. Start it with npm run dev, then reload.';

export type Act = (action: PanelAction) => void;

export function useWorld() {
  const [state, setState] = useState<PanelState>();
  const [problem, setProblem] = useState<string>();

  const refresh = useCallback(() => {
    fetch('/panel/state')
      .then(async (response) => setState((await response.json()) as PanelState))
      .catch(() => setProblem(STOPPED));
  }, []);

  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  const act: Act = (action) => {
    fetch('/panel/actions', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(action),
    })
      .then(async (response) => setProblem(response.ok ? undefined : await response.text()))
      .then(refresh, () => setProblem(STOPPED));
  };

  return { state, problem, act };
}
