import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DebriefCard } from '../../components/DebriefCard';
import { layout, Row, Stack } from '../../components/Layout';
import { NoDebriefs } from '../../components/NoDebriefs';
import { Screen } from '../../components/Screen';
import { Tappable, touch } from '../../components/Tappable';
import { Heading, Text } from '../../components/Text';
import { useEntries } from '../../hooks/useAccountData';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import type { Entry } from '../../services/history/entry';
import { Greeting } from './Greeting';
import { StartBanner } from './StartBanner';

const RECENT = 3;

interface ListProps {
  title: string;
  entries: Entry[];
  onSeeAll?(): void;
}

function DebriefList({ title, entries, onSeeAll }: ListProps) {
  const { t } = useTranslation();
  const open = useOpenEntry();
  if (entries.length === 0) {
    return null;
  }
  return (
    <Stack gap="xs">
      <Row style={touch.target}>
        <Heading style={layout.fill}>{title}</Heading>
        {onSeeAll && (
          <Tappable onPress={onSeeAll}>
            <Text variant="label" colour="link">
              {t('home.seeAll')}
            </Text>
          </Tappable>
        )}
      </Row>
      <Stack>
        {entries.map(entry => (
          <Tappable key={entry.id} onPress={() => open(entry)}>
            <DebriefCard entry={entry} />
          </Tappable>
        ))}
      </Stack>
    </Stack>
  );
}

function DebriefLists() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useEntries();
  const drafts = entries.filter(entry => entry.status === 'draft');
  // By when they were recorded, so that a late debrief still shows its progress here.
  const recent = entries
    .filter(entry => entry.status !== 'draft')
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, RECENT);

  return (
    <>
      <DebriefList title={t('home.unfinished')} entries={drafts} />
      <DebriefList
        title={t('home.recent')}
        entries={recent}
        onSeeAll={() => navigation.navigate('Tabs', { screen: 'History' })}
      />
      {entries.length === 0 && <NoDebriefs />}
    </>
  );
}

export function HomeScreen() {
  return (
    <Screen>
      <Greeting />
      <StartBanner />
      <DebriefLists />
    </Screen>
  );
}
