import type { BluetoothProblem } from '../../services/bluetooth/types';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { useRemedy } from './useRemedy';

export function ProblemCallout(props: { problem: BluetoothProblem; onRetry: () => void }) {
  const { button, ...message } = useRemedy(props.problem, props.onRetry);
  return (
    <Callout kind="warning" {...message}>
      <ActionButton kind="outlined" {...button} />
    </Callout>
  );
}
