import { zodResolver } from '@hookform/resolvers/zod';
import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '@meguricho/domain/users/credentials';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { FormField } from '../../../components/ui/FormField';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import {
  signInWithEmail,
  signUpWithEmail,
  type EmailCredentials,
} from '../../../services/auth/authentication';
import { AuthError } from './AuthError';
import { EmailField } from './EmailField';

export function CredentialsForm({ mode }: { mode: 'signIn' | 'signUp' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useServices();
  const isSignUp = mode === 'signUp';
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  const { control, handleSubmit, setFocus, getValues } = useForm<EmailCredentials>({
    resolver: zodResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (credentials: EmailCredentials) =>
      (isSignUp ? signUpWithEmail : signInWithEmail)(auth, credentials),
  });
  const submitForm = handleSubmit((credentials) => mutate(credentials));
  const passwordRule = t('auth.passwordRule', { minLength: MIN_PASSWORD_LENGTH });

  return (
    <>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={isSignUp ? passwordRule : undefined}
        invalidMessage={isSignUp ? passwordRule : t('auth.passwordRequired')}
        secureTextEntry={!isPasswordVisible}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
        leading={<Icon name="lock-closed-outline" color="textSecondary" />}
        trailing={
          <IconButton
            isPlain
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color="textSecondary"
            label={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {!isSignUp && (
        <Button
          variant="link"
          isCompact
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
          style={styles.forgotPassword}
        />
      )}
      <AuthError error={error} onRetry={submitForm} />
      <Button label={t(`auth.${mode}`)} isLoading={isPending} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({ forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.sm } });
