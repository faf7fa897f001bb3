import type { Radio } from '@sunberth/core/link/radio';
import type { WebSocket } from 'ws';
import type { Backend } from './backend';
import type { SettingsPage, ToPhone, ToWorld } from './messages';
import type { PhoneConditions, PhoneStore } from './phoneConditions';
import { createRadioBridge } from './radioBridge';

/** The world's end of the phone: what it is told, and what the app asked of its system. */
export function createPhone(conditions: PhoneStore, radio: Radio, onPush: Backend['onPush']) {
  const sockets = new Set<WebSocket>();
  const openedSettings: SettingsPage[] = [];
  let keptAwake = false;

  const send = (socket: WebSocket, message: ToPhone) => socket.send(JSON.stringify(message));
  const tell = (message: ToPhone) => sockets.forEach((socket) => send(socket, message));
  conditions.subscribe((state) => tell({ type: 'conditions', conditions: state }));
  onPush?.((message) => tell({ type: 'push', message }));

  return {
    conditions: () => conditions.getState(),
    set: (change: Partial<PhoneConditions>) => conditions.setState(change),
    /** The pages of the system's settings that the app has opened, oldest first. */
    openedSettings: (): readonly SettingsPage[] => openedSettings,
    isKeptAwake: () => keptAwake,

    attach: (socket: WebSocket) => {
      const bridge = createRadioBridge(radio, (event) => send(socket, { type: 'radio', event }));
      sockets.add(socket);
      socket.on('message', (data: Buffer) => {
        const message = JSON.parse(data.toString()) as ToWorld;
        if (message.type === 'openedSettings') openedSettings.push(message.page);
        else if (message.type === 'keptAwake') keptAwake = message.awake;
        else bridge.handle(message);
      });
      socket.on('close', () => {
        sockets.delete(socket);
        keptAwake = false;
        bridge.close();
      });
      send(socket, { type: 'conditions', conditions: conditions.getState() });
      send(socket, { type: 'welcome', fakePush: Boolean(onPush) });
    },
  };
}
