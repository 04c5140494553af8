import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { digitsOf } from '../../domain/inputs';
import { SIGN_IN_CODE } from '../../domain/limits';
import { radius } from '../../styles/tokens';

interface Props {
  code: string;
  onChange(code: string): void;
}

/** One real input over the boxes, so that paste and autofill work. */
export function CodeBoxes({ code, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: SIGN_IN_CODE.digits }, (_, place) => (
          <View
            key={place}
            style={[styles.box, place === code.length && styles.next]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.6}>
              {code[place]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor="transparent"
        value={code}
        onChangeText={typed =>
          onChange(digitsOf(typed).slice(0, SIGN_IN_CODE.digits))
        }
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const themedStyles = StyleService.create({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: 'fieldBorder',
    backgroundColor: 'card',
  },
  next: { borderWidth: 2, borderColor: 'link' },
  // iOS sends no touches to a view that is wholly invisible.
  input: { color: 'transparent', opacity: 0.02 },
});
