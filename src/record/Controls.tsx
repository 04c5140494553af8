import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type Glyph } from '../../components/Icon';
import {
  DeleteIcon,
  MicIcon,
  PauseIcon,
  StopIcon,
} from '../../components/icons';
import { layout, Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type {
  Recording,
  RecordingState,
} from '../../services/recording/recording';
import { radius, space } from '../../styles/tokens';
import { useSingleTap } from './useSingleTap';

interface ControlProps {
  glyph: Glyph;
  label: string;
  isMain?: boolean;
  disabled?: boolean;
  onPress(): void;
}

function Control({ glyph, label, isMain, disabled, onPress }: ControlProps) {
  const styles = useStyleSheet(themedStyles);
  const tap = useSingleTap(onPress);
  return (
    <Tappable
      onPress={tap.onPress}
      disabled={disabled || tap.disabled}
      style={styles.control}
    >
      <View style={[layout.centre, styles.circle, isMain && styles.main]}>
        <Icon
          glyph={glyph}
          colour={isMain ? 'onBrand' : 'ink'}
          filled={isMain}
          size={24}
        />
      </View>
      <Text variant="caption" colour="muted" centred>
        {label}
      </Text>
    </Tappable>
  );
}

interface Props {
  state: RecordingState;
  recording: Recording;
  onDiscard(): void;
}

export function Controls({ state, recording, onDiscard }: Props) {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const isPaused = state.phase === 'paused';
  const isBlank = state.elapsedMs === 0;
  const resumeLabel = t(isBlank ? 'record.begin' : 'record.resume');
  return (
    <Row style={styles.row}>
      <Control glyph={DeleteIcon} label={t('discard')} onPress={onDiscard} />
      <Control
        isMain
        glyph={StopIcon}
        label={t('record.stop')}
        disabled={isBlank}
        onPress={recording.stop}
      />
      <Control
        glyph={isPaused ? MicIcon : PauseIcon}
        label={isPaused ? resumeLabel : t('record.pause')}
        onPress={isPaused ? recording.resume : recording.pause}
      />
    </Row>
  );
}

const themedStyles = StyleService.create({
  row: { alignItems: 'flex-end' },
  control: { flex: 1, alignItems: 'center', gap: space.xs },
  circle: {
    width: 56,
    height: 56,
    marginVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: 'card',
  },
  main: { width: 72, height: 72, marginVertical: 0, backgroundColor: 'brand' },
});
