import type { IconName } from '../ui/Icon';

/** The icons that a channel can have, with the words in a channel's own name that suggest each. */
export const CHANNEL_ICONS = {
  light: { glyph: 'lightbulb-on-outline', words: /light|lamp|licht|lumi|luz|luc[ei]/i },
  pump: { glyph: 'water-pump', words: /pump|pomp|bomba/i },
  fridge: { glyph: 'fridge-outline', words: /fridge|freez|kühl|frigo|nevera|koel/i },
  fan: { glyph: 'fan', words: /fan|vent|lüft/i },
  heater: { glyph: 'radiator', words: /heat|heiz|chauff|calef|riscald|verwarm/i },
  boiler: { glyph: 'water-boiler', words: /boiler/i },
  socket: { glyph: 'power-socket-eu', words: /socket|outlet|steckdose|usb/i },
  tv: { glyph: 'television', words: /\btv\b|fernseh/i },
  router: { glyph: 'router-wireless', words: /router|internet/i },
  power: { glyph: 'power', words: /^/ },
} satisfies Record<string, { glyph: IconName; words: RegExp }>;

export type ChannelIcon = keyof typeof CHANNEL_ICONS;
export const CHANNEL_ICON_KEYS = Object.keys(CHANNEL_ICONS) as ChannelIcon[];

export function channelIcon(name: string, chosen: string | undefined): ChannelIcon {
  return (
    CHANNEL_ICON_KEYS.find((key) =>
      chosen ? key === chosen : CHANNEL_ICONS[key].words.test(name),
    ) ?? 'power'
  );
}
