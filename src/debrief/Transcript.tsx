import { useEffect, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Announced } from '../../components/Announced';
import { TranscriptIcon } from '../../components/icons';
import { useReveal } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { tintOf, type Tone } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

export interface ShownQuote {
  text: string;
  tone: Tone;
  /** Where it was tapped. */
  origin: RefObject<View | null>;
}

// A block of its own, because a span inside a text has no position to scroll to.
function Quoted({ quote }: { quote: ShownQuote }) {
  const { t } = useTranslation();
  const backgroundColor = usePalette()[tintOf(quote.tone)];
  const reveal = useReveal();
  const block = useRef<View>(null);
  useEffect(() => reveal(block.current), [reveal, quote]);

  return (
    <View
      ref={block}
      testID="quoted"
      style={[styles.quoted, { backgroundColor }]}
    >
      <Announced variant="small" selectable>
        {quote.text}
      </Announced>
      <Tappable onPress={() => reveal(quote.origin.current)}>
        <Text variant="label" colour="link">
          {t('debrief.backToFeedback')}
        </Text>
      </Tappable>
    </View>
  );
}

const Spoken = ({ text }: { text: string }) =>
  text.trim() !== '' && (
    <Text variant="small" selectable>
      {text.trim()}
    </Text>
  );

export function Transcript({
  text,
  quote,
}: {
  text: string;
  quote: ShownQuote | null;
}) {
  const { t } = useTranslation();
  const at = quote ? text.indexOf(quote.text) : -1;
  return (
    <Section glyph={TranscriptIcon} title={t('debrief.transcript')}>
      {quote && at >= 0 ? (
        <>
          <Spoken text={text.slice(0, at)} />
          <Quoted quote={quote} />
          <Spoken text={text.slice(at + quote.text.length)} />
        </>
      ) : (
        <Spoken text={text} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  quoted: { padding: space.md, paddingBottom: 0, borderRadius: radius.field },
});
