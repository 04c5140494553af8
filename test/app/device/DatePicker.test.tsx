import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '@ui-kitten/components';
import { DatePicker } from '../../../services/device/DatePicker';
import { themes } from '../../../styles/theme';
import { phone, PLATFORMS } from '../../support/native/phone';
import { inTimeZone } from '../../support/native/timeZone';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Gives what the system's picker was opened with. */
function openPicker(os, value, onChange = jest.fn()) {
  phone.reset(os);
  render(
    <ThemeProvider theme={themes.light}>
      <DatePicker label="Interview date" value={value} onChange={onChange} />
    </ThemeProvider>,
  );
  const control = screen.getByLabelText('Interview date');
  if (os === 'ios') {
    return control.props;
  }
  fireEvent.press(control);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe.each([
  ['-08:00', 'America/Los_Angeles'],
  ['+13:00', 'Pacific/Auckland'],
])('at UTC%s', (offset, zone) => {
  const local = time => new Date(time + offset);

  inTimeZone(zone);
  beforeEach(() => {
    jest.useFakeTimers({ now: local('2027-01-15T00:10:00') });
  });
  afterEach(() => {
    jest.useRealTimers();
  });

  it('writes the day as it was given', () => {
    openPicker('android', '2027-01-01');
    expect(screen.getByRole('button')).toHaveTextContent('1 Jan 2027');
  });

  describe.each(PLATFORMS)('on %s', os => {
    it('opens on the given day, and offers no day after today', () => {
      expect(openPicker(os, '2027-01-15')).toMatchObject({
        mode: 'date',
        value: local('2027-01-15T12:00:00'),
        maximumDate: local('2027-01-15T23:59:59.999'),
      });
    });

    it.each(['00:00:00', '23:59:59'])('keeps a day picked at %s', time => {
      const onChange = jest.fn();
      const picker = openPicker(os, '2027-01-15', onChange);
      picker.onValueChange({}, local(`2026-12-31T${time}`));
      expect(onChange.mock.calls).toEqual([['2026-12-31']]);
    });
  });
});
