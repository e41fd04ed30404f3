import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '../../../../src/services/rules/limits';
import { PasswordField, TextField } from '../../components/form/TextField';

const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 128;

export function IdentifierField({ isReadOnly = false }: { isReadOnly?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="identifier"
      label={t('session.identifier')}
      isRequired
      inputProps={{
        autoComplete: 'username',
        autoCapitalize: 'none',
        spellCheck: false,
        readOnly: isReadOnly,
        tabIndex: isReadOnly ? -1 : undefined,
        className: 'read-only:bg-muted',
      }}
    />
  );
}

export function NewPasswordField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const rule = t('session.passwordRule', { minLength: MIN_PASSWORD_LENGTH });
  return (
    <PasswordField
      name={name}
      label={t('session.newPassword')}
      hint={rule}
      maxLength={MAX_PASSWORD_LENGTH}
      validate={value => (countCharacters(value) < MIN_PASSWORD_LENGTH ? rule : undefined)}
      inputProps={{ autoComplete: 'new-password' }}
    />
  );
}
