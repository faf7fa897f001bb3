import type { Cancel } from '@sunberth/core/clock';
import { createNanoEvents } from 'nanoevents';
import { PHONE_SOCKET_PATH, type ToPhone, type ToWorld } from '../world/messages';
import { createPhoneStore, type PhoneStore } from '../world/phoneConditions';

export interface WorldConnection {
  phone: PhoneStore;
  /** Whether pushes come over this connection, because the backend has no outbox. */
  fakePush: boolean;
  send(message: ToWorld): void;
  onMessage(listener: (message: ToPhone) => void): Cancel;
}

/** Resolves once the phone's conditions are known, so that the app starts under them. */
export function connectToWorld(): Promise<WorldConnection> {
  const socket = new WebSocket(`ws://${location.host}${PHONE_SOCKET_PATH}`);
  const events = createNanoEvents<{ message: (message: ToPhone) => void }>();
  const world: Omit<WorldConnection, 'fakePush'> = {
    phone: createPhoneStore(),
    send(message) {
      if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
    },
    onMessage: (listener) => events.on('message', listener),
  };
  socket.onmessage = ({ data }: MessageEvent<string>) =>
    events.emit('message', JSON.parse(data) as ToPhone);
  socket.onclose = () => world.phone.setState({ bluetoothOn: false, online: false });

  return new Promise((resolve) => {
    world.onMessage((message) => {
      if (message.type === 'conditions') world.phone.setState(message.conditions);
      if (message.type === 'welcome') resolve({ ...world, fakePush: message.fakePush });
    });
  });
}
