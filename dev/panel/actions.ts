import { z } from 'zod';
import { rigChangeSchema } from '../rig/liveRig';
import { UNIT_IDS } from '../rig/readings';
import { radioConditionsSchema } from '../world/nearbyRadio';
import { phoneConditionsSchema } from '../world/phoneConditions';
import type { World } from '../world/world';

const id = z.enum(UNIT_IDS);
const name = z.string();

export const panelActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('phone'), change: phoneConditionsSchema.partial() }),
  z.object({ type: z.literal('rig'), change: rigChangeSchema }),
  z.object({ type: z.literal('radio'), name, change: radioConditionsSchema.partial() }),
  z.object({ type: z.literal('drop'), name }),
  z.object({ type: z.literal('wifi'), id, on: z.boolean() }),
  z.object({ type: z.literal('switch'), id, index: z.int(), on: z.boolean() }),
  z.object({ type: z.literal('fault'), id, code: z.int(), raised: z.boolean() }),
  z.object({ type: z.literal('dump'), label: z.string(), text: z.string() }),
]);
export type PanelAction = z.infer<typeof panelActionSchema>;

export function runAction(world: World, action: PanelAction): unknown {
  const radio = (name: string) => world.radios.find((nearby) => nearby.name === name);
  switch (action.type) {
    case 'phone':
      return world.phone.set(action.change);
    case 'rig':
      return world.rig.set(action.change);
    case 'radio':
      return radio(action.name)?.set(action.change);
    case 'drop':
      return radio(action.name)?.drop();
    case 'wifi':
      return world.units[action.id].setWifi(action.on);
    case 'switch':
      return world.units[action.id].setSwitch(action.index, action.on);
    case 'fault':
      return world.units[action.id][action.raised ? 'raiseFault' : 'clearFault'](action.code);
    case 'dump':
      return world.loadDump(JSON.parse(action.text), action.label);
  }
}
