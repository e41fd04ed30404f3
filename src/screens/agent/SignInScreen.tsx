import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Account, SignInRequest } from '../../api/schema';
import { getErrorMessage } from '../../components/agent/errorMessages';
import { AppText, Button, FieldError, Header, Logo, Notice, Screen } from '../../components/common';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormTitle } from '../../components/forms/FormTitle';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasAgentDrafts } from '../../store/agentSelectors';
import { useTheme } from '../../theme';

export function SignInScreen({ expiredAccount }: { expiredAccount: Account | null }): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useTheme();
  const { agent } = useRuntime();
  const hasDrafts = useAppSelector(selectHasAgentDrafts);
  const form = useForm<SignInRequest>({
    defaultValues: { identifier: expiredAccount?.identifier ?? '', password: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submitCredentials = form.handleSubmit(({ identifier, password }) =>
    agent
      .signIn({ identifier: identifier.trim(), password })
      .catch((error: unknown) => form.setError('root', { message: getErrorMessage(t, error) })),
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<Header />}
        footer={
          <>
            {errors.root?.message ? <FieldError message={errors.root.message} /> : null}
            <Button
              label={t('agent.signIn.submit')}
              isLoading={isSubmitting}
              onPress={() => void submitCredentials()}
            />
          </>
        }
      >
        {!isShort && <Logo />}
        <FormTitle title={t('agent.title')} hint={t('agent.signIn.hint')} />
        {expiredAccount && (
          <Notice
            role="alert"
            icon="clock-outline"
            message={t(hasDrafts ? 'agent.signIn.expiredWithDraft' : 'agent.signIn.expired')}
          />
        )}
        <FormTextField<SignInRequest>
          name="identifier"
          label={t('agent.signIn.identifier')}
          requiredMessage={t('agent.signIn.identifierRequired')}
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField<SignInRequest>
          name="password"
          label={t('agent.signIn.password')}
          requiredMessage={t('agent.signIn.passwordRequired')}
          isPassword
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => void submitCredentials()}
        />
        <AppText variant="secondary">{t('agent.signIn.forgottenPassword')}</AppText>
      </Screen>
    </FormProvider>
  );
}
