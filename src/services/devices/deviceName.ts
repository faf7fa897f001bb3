import type { i18n as Translator } from 'i18next';
import type { Device } from './device';

/** Its nickname, or else its type in the owner's language. */
export function deviceName(device: Device, i18n: Translator): string {
  const advertised = device.type === 'other' ? device.radio?.name?.trim() : undefined;
  const kind = i18n.t(`deviceType.${device.type}`);
  const numbered = device.ordinal > 1 ? `${kind} ${device.ordinal}` : kind;
  return device.cloud?.nickname ?? device.nickname ?? (advertised || numbered);
}
