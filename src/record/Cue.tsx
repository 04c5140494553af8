import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Appear } from '../../components/Appear';
import { Card } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { TAKE } from '../../domain/limits';

interface Props {
  elapsedMs: number;
  /** Something more pressing, shown in the cue's place. */
  children: ReactNode;
}

/** One prompt at a time. It moves on with the clock, or at a tap. */
export function Cue({ elapsedMs, children }: Props) {
  const { t } = useTranslation();
  const cues = t('record.cues', { returnObjects: true });
  const [picked, setPicked] = useState({ index: 0, atMs: 0 });
  const passed = Math.floor(
    ((elapsedMs - picked.atMs) / TAKE.maxMs) * cues.length,
  );
  const index = Math.min(picked.index + Math.max(passed, 0), cues.length - 1);
  const next = () =>
    setPicked({ index: (index + 1) % cues.length, atMs: elapsedMs });

  return (
    <View style={styles.place}>
      {children || (
        <Tappable onPress={next}>
          <Card gap="xs">
            <Appear key={index}>
              <Text variant="control" centred>
                {cues[index]}
              </Text>
            </Appear>
            <Text variant="caption" colour="muted" centred>
              {t('record.nextCue')}
            </Text>
          </Card>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { minHeight: 84, justifyContent: 'center' },
});
