import { MAILED_CODE_DIGITS, PASSWORD_MAX, PASSWORD_MIN } from '@sunberth/core/api/accounts';
import { useState, type ComponentProps } from 'react';
import { Controller, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

type Props<Values extends FieldValues> = Partial<ComponentProps<typeof TextField>> & {
  control: Control<Values>;
  name: Path<Values>;
  /** What to enter, shown while the text breaks the form's rules. */
  rule?: string;
};

export function FormField<Values extends FieldValues>(props: Props<Values> & { label: string }) {
  const { control, name, rule, ...input } = props;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={error && (error.type === 'refused' ? error.message : rule)}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior={input.enterKeyHint === 'next' ? 'submit' : 'blurAndSubmit'}
          {...input}
        />
      )}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation('account');
  return (
    <FormField
      label={t('email.label')}
      rule={t('email.rule')}
      inputMode="email"
      autoComplete="email"
      // The iOS password manager pairs a password with a "username" field.
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation('account');
  const [shown, setShown] = useState(false);
  return (
    <FormField
      label={t('password.label')}
      rule={t('password.rule')}
      autoComplete="current-password"
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={t(shown ? 'password.hide' : 'password.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation('account');
  return (
    <PasswordField
      label={t('newPassword.label')}
      hint={t('newPassword.hint', { min: PASSWORD_MIN })}
      rule={t('newPassword.rule', { min: PASSWORD_MIN, max: PASSWORD_MAX })}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function MailedCodeField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation('account');
  return (
    <FormField
      label={t('code.label')}
      rule={t('code.rule', { digits: MAILED_CODE_DIGITS })}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
