import type { RigUnit } from '../rig/rigUnit';
import { hourOf } from '../rig/sky';
import type { Mailbox } from '../server/mailbox';
import { ROUTER } from '../wifi/router';
import { TEST_LOGIN } from '../world/owner';
import type { World } from '../world/world';

const MAILS_SHOWN = 8;

export type UnitState = ReturnType<typeof unitState>;
export type PanelState = ReturnType<typeof panelState>;

function unitState({ id, serial, channelNames, device: { state }, isWifiOn }: RigUnit) {
  const channels = channelNames.map((name, index) => ({ name, on: !!state.switches[index] }));
  return { id, serial, channels, faults: state.faults, wifiOn: isWifiOn() };
}

export function panelState({ phone, rig, radios, units }: World, mailbox: Mailbox) {
  return {
    phone: {
      ...phone.conditions(),
      keptAwake: phone.isKeptAwake(),
      openedSettings: phone.openedSettings().at(-1),
    },
    rig: { ...rig.now(), hour: hourOf(rig.now().time) },
    account: {
      login: TEST_LOGIN,
      router: ROUTER,
      mails: mailbox.messages.slice(-MAILS_SHOWN).reverse(),
    },
    radios: radios.map((radio) => {
      const { name, label } = radio;
      const unit = Object.values(units).find((own) => own.name === name);
      const connected = radio.isConnected();
      return {
        name,
        label,
        connected,
        conditions: radio.conditions(),
        unit: unit && unitState(unit),
      };
    }),
  };
}
