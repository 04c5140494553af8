import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { createContext, memo, useEffect, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import useLatestCallback from 'use-latest-callback';
import { DebriefCard } from '../../components/DebriefCard';
import { Icon } from '../../components/Icon';
import { DeleteIcon } from '../../components/icons';
import { layout } from '../../components/Layout';
import { Tappable, touch } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useRequiredContext } from '../../hooks/contexts';
import type { Entry } from '../../services/history/entry';
import { radius, space } from '../../styles/tokens';

interface RowData {
  entry: Entry;
  terms: readonly string[];
}

// `entry` and `terms` change on every keystroke. Passing them by context skips
// the re-render of `RowGestures`, which would reconfigure its gesture handlers.
const RowDataContext = createContext<RowData | null>(null);

function RowCard() {
  const { entry, terms } = useRequiredContext(RowDataContext);
  return <DebriefCard entry={entry} terms={terms} />;
}

const DeleteLabel = memo(() => {
  const { t } = useTranslation();
  return (
    <>
      <Icon glyph={DeleteIcon} colour="danger" />
      <Text variant="pill" colour="danger">
        {t('delete')}
      </Text>
    </>
  );
});

function DeleteButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const { company, roleTitle } = useRequiredContext(RowDataContext).entry;
  return (
    <Tappable
      aria-label={t('history.deleteRow', { company, roleTitle })}
      style={[layout.centre, styles.delete]}
      onPress={onPress}
    >
      <DeleteLabel />
    </Tappable>
  );
}

interface RowGesturesProps {
  ref: Ref<SwipeableMethods>;
  onOpen(): void;
  onDelete(): void;
}

const RowGestures = memo(({ ref, onOpen, onDelete }: RowGesturesProps) => {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const renderDeleteButton = () => <DeleteButton onPress={onDelete} />;
  return (
    <Swipeable
      ref={ref}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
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
          nativeEvent.actionName === 'delete' ? onDelete() : onOpen()
        }
        onPress={onOpen}
        style={({ pressed }) => pressed && touch.pressed}
      >
        <RowCard />
      </Pressable>
    </Swipeable>
  );
});

interface Props extends RowData {
  onOpen(entry: Entry): void;
  onDelete(entry: Entry): void;
}

export const HistoryRow = memo(({ entry, terms, onOpen, onDelete }: Props) => {
  const swipeable = useRef<SwipeableMethods>(null);
  const openEntry = useLatestCallback(() => onOpen(entry));
  const deleteEntry = useLatestCallback(() => {
    swipeable.current?.close();
    onDelete(entry);
  });

  // FlashList recycles this component for another entry, even while it is swiped open.
  useEffect(() => swipeable.current?.reset(), [entry.id]);

  return (
    <RowDataContext value={{ entry, terms }}>
      <RowGestures ref={swipeable} onOpen={openEntry} onDelete={deleteEntry} />
    </RowDataContext>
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
