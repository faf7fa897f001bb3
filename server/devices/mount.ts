import { bindDevice, listDevices, renameDevice, unbindDevice } from '@sunberth/core/api/devices';
import { ApiError } from '@sunberth/core/api/errors';
import type { ServerContext } from '../context';
import { transaction } from '../database/pool';
import { limitFailures } from '../http/rateLimit';
import { bind, bindingLimits, checkSerial } from './binding';
import { readBoundDevices } from './boundDevices';
import { serveInstallerCodes } from './installerCodes';
import { defineErasure, unbind } from './unbinding';

export function mountDevices(context: ServerContext): void {
  const { serve, clock, db: pool } = context;

  async function readOne(accountId: string, id: number) {
    const [device] = await readBoundDevices(context, accountId, id);
    if (!device) throw new ApiError('unknown_device');
    return device;
  }

  serve(listDevices, ({ user }) => readBoundDevices(context, user.accountId));

  serve(bindDevice, ({ user, body, request }) =>
    limitFailures(context, bindingLimits(user, request), async () => {
      const binding = {
        accountId: user.accountId,
        serial: checkSerial(body.serial),
        nickname: body.nickname,
        boundAt: new Date(clock.now()),
      };
      return readOne(user.accountId, await transaction(pool, (db) => bind(db, binding)));
    }),
  );

  serve(renameDevice, async ({ user, device, body }) => {
    await pool.query('UPDATE devices SET nickname = $2 WHERE id = $1', [device.id, body.nickname]);
    return readOne(user.accountId, device.id);
  });

  serve(unbindDevice, async ({ device }) => {
    await transaction(pool, (db) => unbind(db, 'id', device.id));
  });

  serveInstallerCodes(context);
  defineErasure(context);
}
