import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ForwardIcon, PlusIcon, RoundsIcon } from '../../components/icons';
import { layout } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useEntries } from '../../hooks/useAccountData';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { useStartDebrief } from '../../hooks/useStartDebrief';
import { formatRound } from '../../i18n/format';
import type { Entry } from '../../services/history/entry';
import { otherRounds } from '../../services/history/grouping';

export function Rounds({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const entries = useEntries();
  const open = useOpenEntry();
  const startNext = useStartDebrief(entry.id);
  const rounds = useMemo(() => otherRounds(entry, entries), [entry, entries]);
  return (
    <Section glyph={RoundsIcon} title={t('debrief.rounds')}>
      {rounds.map(round => (
        <Tappable key={round.id} onPress={() => open(round)} style={layout.row}>
          <View style={layout.fill}>
            <Text variant="label">{formatRound(round)}</Text>
            <Text variant="helper" colour="muted">
              {round.roleTitle}
            </Text>
          </View>
          <Icon glyph={ForwardIcon} colour="muted" />
        </Tappable>
      ))}
      {rounds.length === 0 && (
        <Text variant="small" colour="muted">
          {t('debrief.noRounds')}
        </Text>
      )}
      <Button
        look="secondary"
        glyph={PlusIcon}
        label={t('debrief.nextRound')}
        onPress={startNext}
      />
    </Section>
  );
}
