import { signInEndpoint } from '@brf/contract/core/accounts';
import { hasErrorCode } from '@brf/contract/errors';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AtSign from 'lucide-react-native/icons/at-sign';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Credentials } from '../../api/use-credentials.ts';
import { useHeaderOptions, useNavigationTheme } from '../../navigation/navigation-theme.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { BankIdSignInButton } from '../bank-id/bank-id-sign-in-button.tsx';
import { CodeField } from './code-field.tsx';
import { EmailField } from './email-field.tsx';
import { useSignInRequests } from './queries.ts';
import { StepHeading } from './step-heading.tsx';
import { WelcomeIllustration } from './welcome-illustration.tsx';

const emailFormSchema = signInEndpoint.input.pick({ email: true });
const codeFormSchema = signInEndpoint.input.pick({ code: true });

const Stack = createNativeStackNavigator<{
  Welcome: undefined;
  Email: undefined;
  Code: { email: string };
}>();

interface SignInScreenProps {
  onSignedIn: (credentials: Credentials) => Promise<void>;
}

function WelcomeStep({
  onStart,
  onSignedIn,
}: SignInScreenProps & { onStart: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      footer={
        <>
          <Button label={t('accounts.signIn')} onPress={onStart} />
          <BankIdSignInButton onSignedIn={onSignedIn} />
        </>
      }
    >
      <WelcomeIllustration />
      <Text variant="title" align="center">
        {t('accounts.appName')}
      </Text>
      <Text colour="textMuted" align="center">
        {t('accounts.tagline')}
      </Text>
    </ScrollScreen>
  );
}

function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { requestCode } = useSignInRequests();
  const form = useZodForm(emailFormSchema, { email: '' });
  const submitForm = form.handleSubmit(async ({ email }) => {
    await requestCode(email).catch((error: unknown) => {
      // The latest code that the address has received is still valid.
      if (!hasErrorCode(error, 'TOO_MANY_EMAIL_CODES')) {
        throw error;
      }
      showError(error);
    });
    onCodeSent(email);
  });
  return (
    <ScrollScreen footer={<Button label={t('accounts.sendCode')} onPress={submitForm} />}>
      <StepHeading
        icon={AtSign}
        title={t('accounts.emailTitle')}
        message={t('accounts.emailMessage')}
      />
      <EmailField control={form.control} name="email" autoComplete="email" autoFocus />
    </ScrollScreen>
  );
}

function CodeStep({
  email,
  onChangeEmail,
  onSignedIn,
}: SignInScreenProps & { email: string; onChangeEmail: () => void }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { requestCode, signIn } = useSignInRequests();
  const form = useZodForm(codeFormSchema, { code: '' });
  const submitForm = form.handleSubmit(async ({ code }) => onSignedIn(await signIn(email, code)));

  async function resendCode(): Promise<void> {
    await requestCode(email);
    form.reset();
    showSuccess(t('accounts.codeResent'));
  }

  return (
    <ScrollScreen footer={<Button label={t('accounts.signIn')} onPress={submitForm} />}>
      <StepHeading
        icon={MailOpen}
        title={t('accounts.codeTitle')}
        message={t('accounts.codeMessage', { email })}
      />
      <CodeField control={form.control} name="code" />
      <TextButton label={t('accounts.resendCode')} onPress={resendCode} />
      <TextButton label={t('accounts.changeEmail')} onPress={onChangeEmail} />
    </ScrollScreen>
  );
}

/** The steps form a stack, so that the back button and the back gesture return to the previous one. */
export function SignInScreen({ onSignedIn }: SignInScreenProps): ReactNode {
  const theme = useNavigationTheme();
  const headerOptions = useHeaderOptions();
  const { t } = useTranslation();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ ...headerOptions, title: t('accounts.signIn') }}>
        <Stack.Screen name="Welcome" options={{ headerShown: false }}>
          {({ navigation }) => (
            <WelcomeStep onSignedIn={onSignedIn} onStart={() => navigation.navigate('Email')} />
          )}
        </Stack.Screen>
        <Stack.Screen name="Email">
          {({ navigation }) => (
            <EmailStep onCodeSent={(email) => navigation.navigate('Code', { email })} />
          )}
        </Stack.Screen>
        <Stack.Screen name="Code">
          {({ navigation, route }) => (
            <CodeStep
              email={route.params.email}
              onChangeEmail={() => navigation.goBack()}
              onSignedIn={onSignedIn}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
