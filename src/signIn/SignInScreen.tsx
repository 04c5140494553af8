import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import logo from '../../assets/logo.png';
import { Button } from '../../components/Button';
import { EMAIL_KEYBOARD, FormField } from '../../components/FormField';
import { layout, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { callableInputs } from '../../domain/callables';
import { FREE_CREDITS } from '../../domain/limits';
import { isRefusal } from '../../domain/refusals';
import { useSession } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { SocialButtons } from './SocialButtons';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const form = useForm({
    resolver: zodResolver(callableInputs.requestSignInCode),
    defaultValues: { email: '' },
  });
  const request = useAction(
    form.handleSubmit(async ({ email }) => {
      await signIn.requestCode(email).catch(error => {
        // The code that was sent a moment ago still works.
        if (!isRefusal(error, 'code_too_soon')) {
          throw error;
        }
      });
      navigation.navigate('Code', { email });
    }),
  );

  return (
    <Screen>
      <Stack style={[layout.grow, layout.centre]}>
        <Image source={logo} aria-hidden style={styles.logo} />
        <Heading variant="display">{t('appName')}</Heading>
        <Text colour="muted" centred>
          {t('signIn.promise')}
        </Text>
      </Stack>
      <FormField
        {...EMAIL_KEYBOARD}
        control={form.control}
        name="email"
        label={t('signIn.email')}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => request.run()}
      />
      <Notice tone="danger" text={request.problem} />
      <Button
        label={t('signIn.sendCode')}
        busy={request.busy}
        onPress={request.run}
      />
      <SocialButtons />
      <Text variant="helper" colour="muted" centred>
        {t('signIn.free', { count: FREE_CREDITS })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { width: 72, height: 72 } });
