import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useServices, useSession } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import type { ProviderName } from '../../services/session/signIn';

const PROVIDERS: ProviderName[] = ['apple', 'google'];

export function SocialButtons() {
  const { t } = useTranslation();
  const { identity } = useServices();
  const { signIn } = useSession();
  const [chosen, setChosen] = useState<ProviderName>();
  const attempt = useAction((provider: ProviderName) => {
    setChosen(provider);
    return signIn.withProvider(provider);
  });

  return (
    <Stack>
      <Text variant="label" colour="muted" centred>
        {t('signIn.or')}
      </Text>
      {PROVIDERS.filter(provider => identity[provider]).map(provider => (
        <Button
          key={provider}
          look="secondary"
          label={t(`signIn.${provider}`)}
          busy={attempt.busy && provider === chosen}
          onPress={() => attempt.run(provider)}
        />
      ))}
      <Notice tone="danger" text={attempt.problem} />
    </Stack>
  );
}
