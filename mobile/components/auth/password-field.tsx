import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { type Bound, type FieldProps, FormField } from '@/components/ui/field';

export function PasswordField<Typed extends FieldValues, Parsed>(
  props: Bound<Typed, Parsed> & FieldProps,
): ReactElement {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={isShown ? 'eye-off' : 'eye'}
      label={t(isShown ? 'auth.hidePassword' : 'auth.showPassword')}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <FormField
      icon="lock"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}
