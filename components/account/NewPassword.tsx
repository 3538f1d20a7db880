import { yupResolver } from '@hookform/resolvers/yup';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { attempt } from '@/components/ui/errors';
import { Notice } from '@/components/ui/Notice';
import { matchLanguage } from '@/config/languages';
import { newPasswordSchema } from '@/domain/accountRules';
import { confirmPasswordReset } from '@/services/account';
import { showLanguage } from '@/services/i18n';
import { EntranceFrame } from './EntranceFrame';
import { PasswordField } from './fields';
import { useServerForm } from './useServerForm';

const resolver = yupResolver(newPasswordSchema.pick(['password']));

/** The page that the link in a reset mail opens, in the language of that link. */
export function NewPassword(): ReactElement {
  const { t } = useTranslation();
  const { token, lang } = useLocalSearchParams();
  const [changed, setChanged] = useState(false);
  const form = useForm({ resolver, defaultValues: { password: '' } });
  const { submit, busy, failure } = useServerForm(form, async ({ password }) => {
    await confirmPasswordReset(String(token), password);
    setChanged(true);
  });

  useEffect(() => {
    const language = matchLanguage(String(lang));
    if (language) void attempt(() => showLanguage(language));
  }, [lang]);

  return (
    <EntranceFrame title={t('entrance.newPassword')}>
      {changed ? (
        <>
          <Notice tone="valid" message={t('entrance.passwordChanged')} />
          <Button label={t('entrance.signIn')} large onPress={() => router.replace('/sign-in')} />
        </>
      ) : (
        <>
          <PasswordField control={form.control} name="password" fresh onSubmitEditing={submit} />
          {failure}
          <Button label={t('common.save')} large busy={busy} onPress={submit} />
          {failure && (
            <Button
              label={t('entrance.forgot')}
              variant="ghost"
              onPress={() => router.replace('/forgot-password')}
            />
          )}
        </>
      )}
    </EntranceFrame>
  );
}
