import { mailSettings, modelSettings } from '../../functions/src/settings';

const given = env => jest.replaceProperty(process, 'env', env);

afterEach(() => jest.restoreAllMocks());

test('a missing or blank setting is an error that names it', () => {
  given({ ANALYST_URL: 'http://127.0.0.1/v1', SMTP_URL: ' ' });
  expect(() => modelSettings('TRANSCRIBER')).toThrow('TRANSCRIBER_URL');
  expect(() => modelSettings('ANALYST')).toThrow('ANALYST_MODEL');
  expect(mailSettings).toThrow('SMTP_URL');
});

test.each([
  ['secret\n', 'secret'],
  ['none', undefined],
])('the key %j is read as %j', (ANALYST_KEY, key) => {
  given({ ANALYST_URL: 'url', ANALYST_MODEL: 'model', ANALYST_KEY });
  expect(modelSettings('ANALYST')).toEqual({ url: 'url', model: 'model', key });
});
