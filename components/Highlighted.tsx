import { Fragment } from 'react';
import { Text } from 'react-native';
import { spansOf } from '../services/history/fold';
import { usePalette } from '../styles/theme';
import { fonts } from '../styles/tokens';

interface Props {
  text: string;
  terms: readonly string[];
}

/** Goes inside a `Text`, and marks where the search terms stand. */
export function Highlighted({ text, terms }: Props) {
  const { info, infoTint } = usePalette();
  const mark = [fonts.bold, { color: info, backgroundColor: infoTint }];
  const spans = spansOf(text, terms);
  return (
    <>
      {spans.map(({ start, end }, index) => (
        <Fragment key={index}>
          {text.slice(spans[index - 1]?.end, start)}
          <Text testID="match" style={mark}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end)}
    </>
  );
}
