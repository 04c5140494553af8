import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { SearchIcon, SortIcon } from '../../components/icons';
import { NoDebriefs } from '../../components/NoDebriefs';
import { Page, Screen } from '../../components/Screen';
import { useSyncState } from '../../hooks/useAccountData';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { useStartDebrief } from '../../hooks/useStartDebrief';
import type { Entry } from '../../services/history/entry';
import type { MonthHeading } from '../../services/history/grouping';
import { space } from '../../styles/tokens';
import { ConfirmDeletion } from '../debrief/ConfirmDeletion';
import { SearchField, StageFilter } from './Filters';
import { HistoryRow } from './HistoryRow';
import { MonthRow } from './MonthRow';
import { useHistoryRows, type HistoryView } from './useHistoryRows';

type Item = MonthHeading | Entry;

const keyOf = (item: Item) => ('month' in item ? item.month : item.id);
const typeOf = (item: Item) => ('month' in item ? 'month' : 'debrief');
/** Otherwise the list follows its top row through a new search or order. */
const STAY_AT_OFFSET = { disabled: true };
/** Off-screen rows within this distance are also re-rendered on each keystroke. */
const DRAW_DISTANCE = 250;

export function HistoryScreen() {
  const { t } = useTranslation();
  const { rows, terms, view, setView, isEmpty } = useHistoryRows();
  const sync = useSyncState();
  const open = useOpenEntry();
  const start = useStartDebrief();
  const [doomed, setDoomed] = useState<Entry | null>(null);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);

  const change = useCallback(
    (part: Partial<HistoryView>) => {
      setView(before => ({ ...before, ...part }));
      list.current?.scrollToOffset({ offset: 0, animated: false });
    },
    [setView],
  );

  if (isEmpty) {
    return (
      <Screen bar={{ title: t('tab.History') }}>
        <NoDebriefs onStart={start} />
      </Screen>
    );
  }

  const { oldestFirst } = view;
  const order = t(oldestFirst ? 'history.oldestFirst' : 'history.newestFirst');
  const closeSheet = () => setDoomed(null);

  return (
    <Page
      bar={{
        title: t('tab.History'),
        subtitle: sync === 'complete' ? order : t(`sync.partial.${sync}`),
        action: (
          <IconButton
            glyph={SortIcon}
            label={t(
              oldestFirst
                ? 'history.showNewestFirst'
                : 'history.showOldestFirst',
            )}
            onPress={() => change({ oldestFirst: !oldestFirst })}
          />
        ),
      }}
    >
      <SearchField query={view.query} onChange={change} />
      <StageFilter stage={view.stage} onChange={change} />
      <FlashList
        ref={list}
        testID="history"
        data={rows}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        renderItem={({ item }) =>
          'month' in item ? (
            <MonthRow {...item} />
          ) : (
            <HistoryRow
              entry={item}
              terms={terms}
              onOpen={open}
              onDelete={setDoomed}
            />
          )
        }
        ListEmptyComponentStyle={styles.noMatch}
        ListEmptyComponent={
          <EmptyState
            glyph={SearchIcon}
            title={t('history.noMatch.title')}
            body={t('history.noMatch.body')}
            action={{
              label: t('history.noMatch.action'),
              onPress: () => change({ query: '', stage: null }),
            }}
          />
        }
      />
      {doomed && (
        <ConfirmDeletion
          entry={doomed}
          onDeleted={closeSheet}
          onCancel={closeSheet}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  noMatch: { paddingHorizontal: space.gutter },
});
