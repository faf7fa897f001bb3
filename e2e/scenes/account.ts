import { createInstallerCode } from '@sunberth/core/api/devices';
import { ROUTER } from '../../dev/wifi/router';
import { TEST_LOGIN } from '../../dev/world/owner';
import type { Walk } from './stage';

export const signingIn: Walk = {
  name: 'signing in',
  options: { backend: 'server' },
  async run({ app, page, scene, press, type }) {
    await page.goto('/');
    await press('common:screen.SignIn');
    await scene('sign-in', 'account:signIn.title');
    await type('account:email.label', TEST_LOGIN.email);
    await type('account:password.label', 'a guess');
    await press('common:screen.SignIn');
    await page.getByRole('alert').waitFor();
    await scene('sign-in-refused', 'account:signIn.title');

    await press('account:signIn.forgot');
    await scene('reset-password', 'account:reset.how');
    await press('account:reset.send');
    await scene('reset-password-code', 'account:reset.check');

    await app.signIn();
    await scene('devices-empty-signed-in', 'devices:list.emptySignedIn');
    await page.evaluate(() => caches.delete('vault'));
    await page.reload();
    await scene('sign-in-expired', 'account:expired.text');
  },
};

export const account: Walk = {
  name: 'account',
  options: { backend: 'server' },
  async run({ app, page, world, scene, press, tap, type, holdingTimers }) {
    await page.goto('/');
    await press('common:screen.CreateAccount');
    await type('account:password.label', 'short');
    await press('common:screen.CreateAccount');
    await scene('create-account', 'account:email.rule');
    await type('account:email.label', 'a.rather.long.address@solar-workshop.example.com');
    await type('account:password.label', 'long enough');
    await holdingTimers(async () => {
      await press('common:screen.CreateAccount');
      await press('common:action.close');
    });

    await press('common:screen.Settings');
    await scene('settings-new-account', 'alarms:notify.needsBinding');
    await app.row('@').click();
    await press('account:installer.create');
    await scene('account', 'account:installer.validUntil');
    for (const [dialog, button, text] of [
      ['name', 'details.name', 'details.name'],
      ['password', 'changePassword.action', 'changePassword.current'],
      ['sign-out', 'signOut.action', 'signOut.text'],
      ['delete', 'delete.action', 'delete.text'],
    ]) {
      await tap(`account:${button}`);
      await scene(`account-${dialog}`, `account:${text}`);
      await press('common:action.cancel');
    }

    await page.reload();
    const forOwner = await world.owner?.call(createInstallerCode, {});
    await press('common:screen.Bind');
    await type('account:bind.serial', world.units.cu4.serial);
    await type('common:name.label', world.units.cu4.label);
    await tap('account:bind.forOwner', 'switch');
    await type('account:installer.code', forOwner?.code ?? '');
    await scene('bind-for-owner', 'account:bind.codeHint');
    await press('account:bind.actionForOwner');
    await scene('bind-handed-over', 'account:bind.handedOver');
  },
};

export const binding: Walk = {
  name: 'binding',
  options: { backend: 'cloud' },
  async run({ app, world, scene, popUp, press, menu, type }) {
    const { cu4 } = world.units;
    cu4.device.state.wifi = { state: 'unset', ssid: '' };
    await app.signIn();
    await app.connect(cu4);
    await scene('dashboard-not-bound', 'devices:strip.updated');
    await app.back();
    await press('common:screen.Bind');
    await press('account:bind.action');
    await scene('bind', 'account:bind.serialRule');
    await type('account:bind.serial', cu4.serial);
    await type('common:name.label', cu4.label);
    await press('account:bind.action');
    await scene('bind-notifications', 'alarms:offer.title');
    await press('alarms:offer.decline');

    await popUp('dashboard-menu', () => press('common:action.more'));
    await menu('dashboard:menu.unbind');
    await scene('dashboard-unbind', 'dashboard:unbind.text');
    await press('common:action.cancel');

    await menu('dashboard:menu.wifi');
    await scene('wifi', 'account:wifi.scanAgain');
    await app.row(ROUTER.ssid).click();
    await type('account:wifi.password', 'not the password');
    await press('account:wifi.join');
    await scene('wifi-wrong-password', 'account:wifi.state.wrongPassword.text');
    await type('account:wifi.password', ROUTER.password);
    await press('account:wifi.join');
    await scene('wifi-online', 'account:wifi.state.online.text');
    world.phone.set({ bluetoothOn: false });
    await scene('wifi-needs-bluetooth', 'account:wifi.needsLink');
  },
};
