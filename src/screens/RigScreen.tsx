import { RigDetails } from '../components/Rig/RigDetails';
import { useRigs } from '../components/Rig/useRig';
import type { ScreenProps } from '../navigation/routes';
import { useLeaveWhenGone } from '../navigation/useLeaveWhenGone';

export function RigScreen({ route }: ScreenProps<'Rig'>) {
  const rig = useRigs().find(({ id }) => id === route.params.rigId);
  useLeaveWhenGone(!rig);
  return rig ? <RigDetails rig={rig} /> : null;
}
