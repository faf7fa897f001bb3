import { zodResolver } from '@hookform/resolvers/zod';
import type { Unit } from '@sunberth/core/link/unit';
import {
  joinWifi,
  wifiCredentialsSchema,
  type WifiCredentials,
  type WifiNetwork,
  type WifiStatus,
} from '@sunberth/core/protocol/wifi';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormField, PasswordField } from '../Form/Fields';
import { FormError } from '../Form/FormError';
import { ConfirmDialog } from '../ui/ConfirmDialog';

const withPassword = wifiCredentialsSchema.refine(({ password }) => password, {
  path: ['password'],
});

interface Props {
  /** Missing while the link is down, which must not cost what was typed. */
  unit: Unit | undefined;
  network: WifiNetwork | undefined;
  onStatus: (status: WifiStatus) => void;
  onClose: () => void;
}

export function JoinDialog({ unit, network, onStatus, onClose }: Props) {
  const { t } = useTranslation('account');
  const [waiting] = useState(() => new AbortController());
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(network?.secured ? withPassword : wifiCredentialsSchema),
    defaultValues: { ssid: network?.ssid ?? '', password: '' },
  });
  const { isSubmitting, errors } = formState;

  async function join(credentials: WifiCredentials) {
    const refuse = (field: 'password' | 'root', message: string) =>
      setError(field, { type: 'refused', message });
    const state =
      unit && (await joinWifi(unit, credentials, waiting.signal).catch(() => undefined));
    if (waiting.signal.aborted) return;
    if (!state) return refuse('root', t('wifi.noAnswer'));
    onStatus({ state, ssid: credentials.ssid });
    if (state === 'wrongPassword') return refuse('password', t('wifi.state.wrongPassword.text'));
    if (state === 'noSuchNetwork') return refuse('root', t('wifi.state.noSuchNetwork.text'));
    onClose();
  }

  function submit() {
    Keyboard.dismiss();
    if (!isSubmitting) void handleSubmit(join)();
  }

  function cancel() {
    waiting.abort();
    onClose();
  }

  return (
    <ConfirmDialog
      title={network?.ssid ?? t('wifi.other')}
      text={t('wifi.joinHint')}
      confirmLabel={t('wifi.join')}
      busy={isSubmitting}
      onConfirm={submit}
      onCancel={cancel}
    >
      {!network && (
        <FormField
          control={control}
          name="ssid"
          label={t('wifi.name')}
          rule={t('wifi.nameRule')}
          autoFocus
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      {network?.secured !== false && (
        <PasswordField
          control={control}
          name="password"
          label={t('wifi.password')}
          hint={network ? undefined : t('wifi.passwordHint')}
          rule={t('wifi.passwordRule')}
          autoComplete="off"
          autoFocus={Boolean(network)}
          onSubmitEditing={submit}
        />
      )}
      <FormError text={errors.root?.message} />
    </ConfirmDialog>
  );
}
