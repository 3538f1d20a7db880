import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { signInSchema } from '@/domain/accountRules';
import { useSession } from '@/hooks/useSession';
import { knownServer, signIn } from '@/services/account';
import { EntranceFrame } from './EntranceFrame';
import { EmailField, PasswordField, ServerField, serverRule } from './fields';
import { LanguageSelect } from './LanguageSelect';
import { useServerForm } from './useServerForm';

const resolver = yupResolver(signInSchema.shape(serverRule));

export function SignIn(): ReactElement {
  const { t } = useTranslation();
  const { account, refused } = useSession();
  const form = useForm({
    resolver,
    defaultValues: { email: account?.user.email ?? '', password: '', server: knownServer() },
  });
  const { submit, busy, failure } = useServerForm(form, ({ server, ...credentials }) =>
    signIn(credentials, server),
  );
  return (
    <EntranceFrame title={t('entrance.signIn')}>
      {refused && (
        <Notice tone="upcoming" title={t('serverErrors.signedOut')} message={t('problem.workKept')} />
      )}
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
      <ServerField control={form.control} name="server" onSubmitEditing={submit} />
      {failure}
      <Button label={t('entrance.signIn')} large busy={busy} onPress={submit} />
      <Button label={t('entrance.signUp')} variant="secondary" onPress={() => router.push('/sign-up')} />
      <Button label={t('entrance.forgot')} variant="ghost" onPress={() => router.push('/forgot-password')} />
      <View className="border-t border-hairline pt-4">
        <LanguageSelect />
      </View>
    </EntranceFrame>
  );
}
