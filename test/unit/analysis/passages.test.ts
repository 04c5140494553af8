import fc from 'fast-check';
import { passagesOf } from '../../../functions/src/analysis/passages';
import { locateWords } from '../../../functions/src/analysis/words';

test.each([
  [
    'sentences, past titles and decimals',
    ' ',
    [
      'I was shown in to Dr. Nwosu at 9.30 sharp.',
      '"Tell me about your ward," she said.',
    ],
  ],
  [
    'sentences, with fragments joined on',
    ' ',
    [
      'Okay. Um. That went better than I feared.',
      'She will ring me on Tuesday. Phew.',
    ],
  ],
  [
    'Spanish questions',
    ' ',
    ['Acabo de salir de la entrevista.', '¿Por qué hablé tanto de eso?'],
  ],
  [
    'Japanese sentences',
    '',
    [
      '今日の面接では設計について聞かれました。',
      '「とても分かりやすい」と言われました。',
    ],
  ],
  [
    'unpunctuated speech, where a thought begins',
    ' ',
    [
      'she gave me a box of things to cook and i did the mackerel with rhubarb which she finished to the last bite',
      'then we sat down in the office where she asked me to cost the dish which i had never once done before',
    ],
  ],
])('cuts %s', (_, joint, passages) => {
  expect(passagesOf(passages.join(joint))).toEqual(passages);
});

test('cuts Thai at the spaces between its sentences', () => {
  const sentence = 'วันนี้ไปสัมภาษณ์งานมาเขาถามเรื่องประสบการณ์แต่ฉันตอบยาวเกินไป';
  const passages = passagesOf(`${sentence} `.repeat(8));
  expect(passages.length).toBeGreaterThan(2);
  expect(passages.join(' ').split(' ')).toEqual(Array(8).fill(sentence));
});

test('passages are short, exact, in order, and leave nothing out', () => {
  const piece = fc.constantFrom(
    ...'well |so |and |Dr. |面接|問題|ถาม|e\u0301|🙂|. |。|, |\n| "|  '.split(
      '|',
    ),
  );
  const text = fc
    .array(piece, { maxLength: 400, size: 'max' })
    .map(pieces => `${pieces.join('')} end`);
  fc.assert(
    fc.property(text, fc.boolean(), (punctuated, isBare) => {
      let rest = isBare ? punctuated.replace(/[.,。\n]/g, '') : punctuated;
      for (const passage of passagesOf(rest)) {
        expect(passage).not.toBe('');
        expect(locateWords(passage).length).toBeLessThanOrEqual(40);
        expect(rest.trimStart().startsWith(passage)).toBe(true);
        rest = rest.trimStart().slice(passage.length);
      }
      expect(rest).toBe('');
    }),
    { seed: 4 },
  );
});
