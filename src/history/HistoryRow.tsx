import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { DebriefCard } from '../../components/DebriefCard';
import { Icon } from '../../components/Icon';
import { DeleteIcon } from '../../components/icons';
import { layout } from '../../components/Layout';
import { Tappable, touch } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type { Entry } from '../../services/history/entry';
import { radius, space } from '../../styles/tokens';

interface Props {
  entry: Entry;
  terms: readonly string[];
  onOpen(entry: Entry): void;
  onDelete(entry: Entry): void;
}

export const HistoryRow = memo(({ entry, terms, onOpen, onDelete }: Props) => {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const swipeable = useRef<SwipeableMethods>(null);
  const { id, company, roleTitle } = entry;

  // The list reuses this row for other debriefs, open or not.
  useEffect(() => swipeable.current?.reset(), [id]);

  const deleteAction = () => (
    <Tappable
      aria-label={t('history.deleteRow', { company, roleTitle })}
      style={[layout.centre, styles.delete]}
      onPress={() => {
        swipeable.current?.close();
        onDelete(entry);
      }}
    >
      <Icon glyph={DeleteIcon} colour="danger" />
      <Text variant="pill" colour="danger">
        {t('delete')}
      </Text>
    </Tappable>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={deleteAction}
      containerStyle={styles.row}
    >
      <Pressable
        role="button"
        testID="history-row"
        accessibilityActions={[
          { name: 'activate' },
          { name: 'delete', label: t('delete') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          (nativeEvent.actionName === 'delete' ? onDelete : onOpen)(entry)
        }
        onPress={() => onOpen(entry)}
        style={({ pressed }) => pressed && touch.pressed}
      >
        <DebriefCard entry={entry} terms={terms} />
      </Pressable>
    </Swipeable>
  );
});

const themedStyles = StyleService.create({
  row: {
    marginHorizontal: space.gutter,
    marginBottom: space.md,
    borderRadius: radius.card,
  },
  delete: {
    gap: space.xs,
    marginLeft: space.sm,
    paddingHorizontal: space.gutter,
    borderRadius: radius.card,
    backgroundColor: 'dangerTint',
  },
});
