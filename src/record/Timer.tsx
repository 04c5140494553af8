import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Announced } from '../../components/Announced';
import { layout } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TAKE } from '../../domain/limits';
import { formatClock } from '../../i18n/format';

interface Props {
  elapsedMs: number;
  caption: string;
  isEnding?: boolean;
}

export function Timer({ elapsedMs, caption, isEnding }: Props) {
  const { t } = useTranslation();
  const elapsed = formatClock(elapsedMs);
  const limit = formatClock(TAKE.maxMs);
  return (
    <View style={layout.centre}>
      <Text
        role="timer"
        aria-label={t('record.timer', { elapsed, limit })}
        variant="display"
        colour={isEnding ? 'warning' : 'ink'}
        style={styles.digits}
      >
        {elapsed}
        <Text variant="control" colour="muted">{` / ${limit}`}</Text>
      </Text>
      <Announced
        variant="label"
        colour={isEnding ? 'warning' : 'muted'}
        centred
      >
        {caption}
      </Announced>
    </View>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
