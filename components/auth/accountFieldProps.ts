import { MIN_PASSWORD_LENGTH } from '../../services/api/generated/rules';
import type { TextFieldProps } from '../ui/TextField';

export const NAME_FIELD_PROPS = {
  label: 'Full name',
  icon: 'person-outline',
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
} satisfies TextFieldProps;

export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  // iOS saves a password only beside a field of this type.
  textContentType: 'username',
  autoCorrect: false,
} satisfies TextFieldProps;

export const PASSWORD_FIELD_PROPS = {
  label: 'Password',
  icon: 'lock-closed-outline',
  isPassword: true,
  autoComplete: 'current-password',
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...PASSWORD_FIELD_PROPS,
  label: 'New password',
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
} satisfies TextFieldProps;

/** Makes the return key move to the next field without closing the keyboard. */
export function getNextKeyProps(focusNextField: () => void): Partial<TextFieldProps> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
