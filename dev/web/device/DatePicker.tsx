import { today } from '../../../i18n/format';
import type { DatePickerProps } from '../../../services/platform';
import { usePalette } from '../../../styles/theme';
import { fonts, space, typography } from '../../../styles/tokens';

const style = {
  ...fonts.regular,
  fontSize: typography.body.fontSize,
  padding: space.md,
  border: 0,
  background: 'none',
};

export function DatePicker({ label, value, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      max={today()}
      value={value}
      onChange={event => onChange(event.target.value)}
      style={{ ...style, color: usePalette().ink }}
    />
  );
}
