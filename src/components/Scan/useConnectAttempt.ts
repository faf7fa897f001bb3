import type { Advert } from '@sunberth/core/link/radio';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/routes';
import type { BluetoothProblem } from '../../services/bluetooth/types';

/** Connects to a tapped row and opens its dashboard. Another tap, or leaving, ends the attempt. */
export function useConnectAttempt() {
  const { devices } = useServices();
  const navigation = useAppNavigation();
  const [attempt, setAttempt] = useState<{ advert: Advert; problem?: BluetoothProblem }>();
  const running = useRef<AbortController>(null);
  const connectingId = attempt && !attempt.problem ? attempt.advert.radioId : undefined;

  useEffect(() => () => running.current?.abort(), []);

  async function connect(advert: Advert) {
    if (advert.radioId === connectingId) return;
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    setAttempt({ advert });
    const { deviceId, problem } = await devices.add(advert, signal);
    if (signal.aborted) return;
    running.current = null;
    if (!deviceId) return setAttempt({ advert, problem });
    // A screen of this very device may have sent the owner here to connect it.
    const { params } = navigation.getState().routes.at(-2) ?? {};
    if (params && 'deviceId' in params && params.deviceId === deviceId) navigation.goBack();
    else navigation.replace('Dashboard', { deviceId });
  }

  return { attempt, connectingId, connect: (advert: Advert) => void connect(advert) };
}
