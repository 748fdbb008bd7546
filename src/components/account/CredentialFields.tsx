import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { type ComponentProps, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../domain/accountSchemas';
import { FormTextField, IconButton } from '../common';

type FieldProps<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values>>;

export function EmailField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: FieldProps<Values> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      secureTextEntry={!isVisible}
      hint={isNew ? t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      trailing={
        <IconButton
          icon={isVisible ? faEyeSlash : faEye}
          label={t(isVisible ? 'auth.hideCharacters' : 'auth.showCharacters')}
          color="textMuted"
          iconSize={18}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
