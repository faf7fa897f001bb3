import type { Platform } from '../../src/services/platform';
import { onChange, type PhoneStore } from '../world/phoneConditions';

/** Tells the app of the phone's conditions, as its system would. */
export const phoneSystem = (phone: PhoneStore): Pick<Platform, 'network' | 'lifecycle'> => ({
  network: {
    onConnected(listener) {
      listener(phone.getState().online);
      return onChange(phone, ({ online }) => online, listener);
    },
  },
  lifecycle: {
    isForeground: () => phone.getState().foreground,
    onForeground: (listener) => onChange(phone, ({ foreground }) => foreground, listener),
  },
});
