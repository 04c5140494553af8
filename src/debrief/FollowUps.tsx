import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { CheckIcon, FollowUpsIcon } from '../../components/icons';
import { layout } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import type { Entry } from '../../services/history/entry';
import { space } from '../../styles/tokens';

export function FollowUps({
  entry,
  followUps,
}: {
  entry: Entry;
  followUps: string[];
}) {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const tick = useAction(useAccount().debriefs.tick);
  return (
    <Section glyph={FollowUpsIcon} title={t('debrief.followUps')}>
      {followUps.map((followUp, position) => {
        const isDone = entry.doneFollowUps.includes(position);
        return (
          <Tappable
            key={position}
            role="checkbox"
            aria-checked={isDone}
            onPress={() => tick.run(entry, position, !isDone)}
            style={[layout.row, styles.row]}
          >
            <View style={[layout.centre, styles.box, isDone && styles.ticked]}>
              {isDone && <Icon glyph={CheckIcon} colour="onBrand" size={16} />}
            </View>
            <Text
              variant="small"
              colour={isDone ? 'muted' : 'ink'}
              style={[layout.fill, isDone && styles.struck]}
            >
              {followUp}
            </Text>
          </Tappable>
        );
      })}
      <Notice tone="danger" text={tick.problem} />
    </Section>
  );
}

const themedStyles = StyleService.create({
  row: { gap: space.md },
  box: {
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderRadius: 7,
    borderColor: 'fieldBorder',
  },
  ticked: { borderColor: 'brand', backgroundColor: 'brand' },
  struck: { textDecorationLine: 'line-through' },
});
