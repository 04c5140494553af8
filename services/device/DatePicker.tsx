import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { formatDay } from '../../i18n/format';
import { usePalette } from '../../styles/theme';
import { opacity, size, space, typography } from '../../styles/tokens';
import type { DatePickerProps } from '../platform';

/**
 * The system's pickers deal in instants. Local noon stands for the day, since
 * a change of the clocks can skip midnight.
 */
const pickerOptions = ({ value, onChange }: DatePickerProps) => ({
  mode: 'date' as const,
  value: dayjs(value).hour(12).toDate(),
  maximumDate: dayjs().endOf('day').toDate(),
  onValueChange: (_event: unknown, picked: Date) =>
    onChange(dayjs(picked).format('YYYY-MM-DD')),
});

function CompactPicker(props: DatePickerProps) {
  const palette = usePalette();
  return (
    <View style={styles.control}>
      <DateTimePicker
        {...pickerOptions(props)}
        display="compact"
        accentColor={palette.link}
        accessibilityLabel={props.label}
      />
    </View>
  );
}

function DialogPicker(props: DatePickerProps) {
  const palette = usePalette();
  const day = formatDay(props.value);
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      aria-valuetext={day}
      onPress={() => DateTimePickerAndroid.open(pickerOptions(props))}
      style={({ pressed }) => [styles.control, pressed && styles.pressed]}
    >
      <Text style={[typography.body, { color: palette.ink }]}>{day}</Text>
    </Pressable>
  );
}

export function DatePicker(props: DatePickerProps) {
  const Picker = Platform.OS === 'ios' ? CompactPicker : DialogPicker;
  return <Picker {...props} />;
}

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    paddingHorizontal: space.md,
  },
  pressed: { opacity: opacity.pressed },
});
