import {
  bindDevice,
  bindForOwner,
  INSTALLER_CODE_LENGTH,
  NICKNAME_MAX,
} from '@sunberth/core/api/devices';
import { fromTyped, parseSerial } from '@sunberth/core/serial';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/ServicesContext';
import { useDevice, useDeviceName } from '../../hooks/useDevice';
import { useAppNavigation } from '../../navigation/routes';
import type { Device } from '../../services/devices/device';
import { FormField } from '../Form/Fields';
import { FormCard } from '../Form/FormCard';
import { FormError } from '../Form/FormError';
import { useServerForm } from '../Form/useServerForm';
import { ActionButton } from '../ui/ActionButton';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ToggleRow } from '../ui/Toggle';
import { BoundForOwner } from './BoundForOwner';
import { KnownUnits } from './KnownUnits';

const schema = bindForOwner.body
  .extend({ serial: z.string().refine(parseSerial), forOwner: z.boolean() })
  .refine(({ forOwner, code }) => !forOwner || fromTyped(code).length === INSTALLER_CODE_LENGTH, {
    path: ['code'],
  });

export function BindForm({ deviceId }: { deviceId?: string }) {
  const { t } = useTranslation(['account', 'common', 'errors']);
  const { cloud, cloudDevices, notifications } = useServices();
  const navigation = useAppNavigation();
  const nameOf = useDeviceName();
  const given = useDevice(deviceId);
  const [handedOver, setHandedOver] = useState<string>();
  const valuesOf = (device?: Device) => ({
    serial: device?.serial ?? '',
    nickname: device ? nameOf(device) : '',
  });

  const { control, submit, busy, error, reset, setValue, setFocus } = useServerForm({
    schema,
    defaultValues: { ...valuesOf(given), forOwner: false, code: '' },
    refusals: { unknown_serial: 'serial', already_bound: 'serial', invalid_installer_code: 'code' },
    async send({ forOwner, code, ...body }) {
      if (forOwner) {
        await cloud.call(bindForOwner, { body: { ...body, code } });
        return setHandedOver(parseSerial(body.serial));
      }
      const bound = await cloud.call(bindDevice, { body });
      navigation.popTo('Dashboard', { deviceId: cloudDevices.adopt(bound) });
      notifications.offer(bound.id);
    },
  });
  const [serial, forOwner] = useWatch({ control, name: ['serial', 'forOwner'] });

  if (handedOver) return <BoundForOwner deviceId={handedOver} />;
  return (
    <>
      {!given && (
        <KnownUnits
          chosenSerial={parseSerial(serial)}
          onChoose={(device) => reset((values) => ({ ...values, ...valuesOf(device) }))}
        />
      )}
      <Section icon="cloud-plus-outline" title={t('bind.title')} caption={t('bind.why')}>
        <FormCard>
          <FormField
            control={control}
            name="serial"
            label={t('bind.serial')}
            hint={t(serial === given?.serial ? 'bind.known' : 'bind.serialHint')}
            rule={t(serial.trim() ? 'errors:invalid_serial' : 'bind.serialRule')}
            autoCapitalize="characters"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('nickname')}
          />
          <FormField
            control={control}
            name="nickname"
            label={t('common:name.label')}
            hint={t('bind.nameHint')}
            rule={t('common:name.invalid', { most: NICKNAME_MAX })}
            autoCapitalize="sentences"
          />
        </FormCard>
        <RowGroup>
          <ToggleRow
            label={t('bind.forOwner')}
            caption={t('bind.forOwnerHint')}
            value={forOwner}
            onChange={(on) => setValue('forOwner', on)}
          />
        </RowGroup>
        {forOwner && (
          <FormCard>
            <FormField
              control={control}
              name="code"
              label={t('installer.code')}
              hint={t('bind.codeHint')}
              rule={t('bind.codeRule', { length: INSTALLER_CODE_LENGTH })}
              autoCapitalize="characters"
              onSubmitEditing={submit}
            />
          </FormCard>
        )}
        <FormError text={error} />
        <ActionButton
          label={t(forOwner ? 'bind.actionForOwner' : 'bind.action')}
          busy={busy}
          onPress={submit}
        />
      </Section>
    </>
  );
}
