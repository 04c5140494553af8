import { hasEnoughSpeech, hear } from '../../../functions/src/analysis';
import { details, modelsAnswering, transcript } from './fixtures';

const FOURTEEN =
  'It went well and they asked me to come back for a second round';
const audio = new Uint8Array(1);

describe('hear', () => {
  test('gives what was heard, unaltered', async () => {
    const heard = ' [MUSIC] um,  um, um\nshivon ';
    expect(await hear(modelsAnswering(heard), audio, details)).toBe(heard);
  });

  test('refuses more text than a take can hold', async () => {
    await expect(
      hear(modelsAnswering('word '.repeat(5000)), audio, details),
    ).rejects.toThrow('more text than a take can hold');
  });
});

describe('hasEnoughSpeech', () => {
  test.each([
    ['fifteen words', `${FOURTEEN} tomorrow`],
    [
      'fifteen words with the typed names among them',
      'I just met Sam Ortiz at Mothlight Studio and it went really well, I think.',
    ],
    ['speech that ends in a loop', transcript + ' Thank you.'.repeat(50)],
    ['speech between markers', `[MUSIC] ${transcript} (door closes)`],
    [
      'Chinese',
      '今天的面试还不错，他们问了我很多关于系统设计的问题，但是我回答得太长了，下周会有结果。',
    ],
    [
      'Japanese',
      '今日の面接では設計について聞かれましたが、緊張して早口になってしまいました。',
    ],
    [
      'Thai',
      'วันนี้ไปสัมภาษณ์งานมาเขาถามเรื่องประสบการณ์แต่ฉันตอบยาวเกินไปและลืมถามคำถามกลับ',
    ],
  ])('%s is enough', (_, heard) => {
    expect(hasEnoughSpeech(heard, details)).toBe(true);
  });

  test.each([
    ['nothing', ''],
    ['punctuation', '. '.repeat(40)],
    ['fourteen words', FOURTEEN],
    [
      'fourteen words and markers',
      `[BLANK_AUDIO] (car door closes) ${FOURTEEN} *sighs* ♪ soft music ♪ <unk>（笑）`,
    ],
    ['one word on a loop', 'you '.repeat(60)],
    ['repeated thanks', 'Thank you for watching. '.repeat(12)],
    [
      'thanks in varied words',
      'Thank you. Thank you very much. Thanks. Thank you so much. Thanks for watching. Thank you for watching.',
    ],
    ['a long sentence on a loop', `${FOURTEEN}. `.repeat(5)],
    ['a Japanese loop', 'ご視聴ありがとうございました'.repeat(10)],
    [
      'a few Chinese words in many characters',
      '今天的面试已经结束了，我现在准备回家。',
    ],
  ])('%s is not', (_, heard) => {
    expect(hasEnoughSpeech(heard, details)).toBe(false);
  });

  describe('silence that comes back as the name hints is not', () => {
    const typed = {
      company: 'Wendlecombe Borough Council Housing Services',
      roleTitle: 'Senior Retrofit Programme Delivery Manager',
      interviewerName: 'Dr. Lucía Raman, Tom Ellery and Helen Oduya',
    };
    const hints = Object.values(typed);
    test.each([
      hints.join(', '),
      hints.toReversed().join('. ').toUpperCase().replace('Í', 'I'),
      `okay ${hints.join(' ').replace(/[.,]/g, '')} thank you`,
    ])('%j', heard => {
      expect(hasEnoughSpeech(heard, details)).toBe(true);
      expect(hasEnoughSpeech(heard, typed)).toBe(false);
    });
  });
});
