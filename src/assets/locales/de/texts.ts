import errors from '@sunberth/core/locales/de/errors.json';
import account from './account.json';
import alarms from './alarms.json';
import common from './common.json';
import dashboard from './dashboard.json';
import devices from './devices.json';
import firmware from './firmware.json';
import history from './history.json';
import parameters from './parameters.json';
import rig from './rig.json';
import settings from './settings.json';

export const de = {
  account,
  alarms,
  common,
  dashboard,
  devices,
  errors,
  firmware,
  history,
  parameters,
  rig,
  settings,
};
