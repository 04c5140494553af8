import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SIGN_IN_CODE } from '../../domain/limits';
import { useSession } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { CodeBoxes } from './CodeBoxes';
import { useCountdown } from './useCountdown';

const isWhole = (code: string) => code.length === SIGN_IN_CODE.digits;

function CodeEntry({ email }: { email: string }) {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const [code, setCode] = useState('');
  const verify = useAction((whole: string) => signIn.withCode(email, whole));

  function onChange(typed: string) {
    setCode(typed);
    if (isWhole(typed) && typed !== code) {
      void verify.run(typed);
    }
  }

  return (
    <>
      <CodeBoxes code={code} onChange={onChange} />
      <Notice tone="danger" text={isWhole(code) && verify.problem} />
      <Button
        label={t('signIn.verify')}
        busy={verify.busy}
        disabled={!isWhole(code)}
        onPress={() => verify.run(code)}
      />
    </>
  );
}

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { signIn } = useSession();
  const { secondsLeft, restart } = useCountdown(SIGN_IN_CODE.resendAfterMs);
  const [resends, setResends] = useState(0);
  const resend = useAction(async () => {
    await signIn.requestCode(email);
    setResends(resends + 1);
    restart();
  });

  return (
    <Screen bar={{ title: t('signIn.codeTitle'), onBack: navigation.goBack }}>
      <View>
        <Text colour="muted" centred>
          {t('signIn.codeBody', { count: SIGN_IN_CODE.digits })}
        </Text>
        <Text variant="cardTitle" centred>
          {email}
        </Text>
      </View>
      <CodeEntry key={resends} email={email} />
      <Notice tone="danger" text={resend.problem} />
      <Notice
        tone="success"
        text={resends > 0 && secondsLeft > 0 && t('signIn.resent')}
      />
      <View>
        <Button
          look="quiet"
          label={
            secondsLeft > 0
              ? t('signIn.resendIn', { count: secondsLeft })
              : t('signIn.resend')
          }
          disabled={secondsLeft > 0}
          busy={resend.busy}
          onPress={resend.run}
        />
        <Button
          look="quiet"
          label={t('signIn.changeAddress')}
          onPress={navigation.goBack}
        />
      </View>
    </Screen>
  );
}
