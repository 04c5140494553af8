import { useTranslation } from 'react-i18next';
import { layout, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useServices, useSession } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';

export function SocialButtons() {
  const { t } = useTranslation();
  const { apple, google } = useServices().identity;
  const signInAction = useAction(useSession().signIn.withProvider);

  return (
    <Stack>
      <Stack style={layout.centre} aria-busy={signInAction.busy}>
        {signInAction.busy ? (
          <Spinner />
        ) : (
          <Text variant="label" colour="muted">
            {t('signIn.or')}
          </Text>
        )}
      </Stack>
      {apple && (
        <apple.SignInButton onPress={() => signInAction.run('apple')} />
      )}
      <google.SignInButton onPress={() => signInAction.run('google')} />
      <Notice tone="danger" text={signInAction.problem} />
    </Stack>
  );
}
