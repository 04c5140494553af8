import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { CloseIcon, SearchIcon } from '../../components/icons';
import { STAGES } from '../../domain/inputs';
import { space } from '../../styles/tokens';
import type { HistoryView } from './useHistoryRows';

type Props<Part extends keyof HistoryView> = Pick<HistoryView, Part> & {
  onChange(change: Pick<HistoryView, Part>): void;
};

export function SearchField({ query, onChange }: Props<'query'>) {
  const { t } = useTranslation();
  const clear = () => onChange({ query: '' });
  return (
    <View style={styles.search}>
      <Field
        hideLabel
        glyph={SearchIcon}
        label={t('history.search')}
        placeholder={t('history.searchHint')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={typed => onChange({ query: typed })}
        trailing={
          query !== '' && (
            <IconButton
              glyph={CloseIcon}
              colour="muted"
              label={t('history.clearSearch')}
              onPress={clear}
            />
          )
        }
      />
    </View>
  );
}

export const StageFilter = memo(({ stage, onChange }: Props<'stage'>) => {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('history.filter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {[null, ...STAGES].map(choice => (
          <Chip
            key={choice ?? 'all'}
            label={choice ? t(`stage.${choice}`) : t('history.allStages')}
            chosen={choice === stage}
            onPress={() => onChange({ stage: choice })}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingTop: space.xs },
  chips: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
});
