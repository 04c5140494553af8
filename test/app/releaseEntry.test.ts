import '../support/native/mockLibraries';
import { settings } from '../support/native/releaseSettings';

/** Starts index.js afresh, as a phone does, and mounts what it registers. */
function launch(os, given = settings) {
  jest.resetModules();
  jest.doMock('../../release/settings', () => ({ settings: given }));
  require('../support/native/phone').phone.reset(os);
  const { AppRegistry } = require('react-native');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');

  const [, component] = register.mock.calls.find(
    ([name]) => name === 'Afterword',
  );
  const { render } = require('@testing-library/react-native/pure');
  return render(require('react').createElement(component()));
}

it.each([
  ['ios', ['Apple', 'Google']],
  ['android', ['Google']],
])(
  'the release entry reaches sign-in on %s',
  async (os, providers) => {
    const app = launch(os);
    await app.findByRole(
      'button',
      { name: 'Email me a code' },
      { timeout: 10_000 },
    );

    const hasButton = name => app.queryByRole('button', { name }) !== null;
    expect(['Apple', 'Google'].filter(hasButton)).toEqual(providers);
    expect(require('react-native-bootsplash').hide).toHaveBeenCalled();
    await app.unmountAsync();
  },
  180_000,
);

it('the release entry names the settings that it lacks', () => {
  const firebase = { ...settings.firebase, apiKey: '', projectId: '' };
  expect(() => launch('ios', { ...settings, firebase })).toThrow(
    'firebase.apiKey, firebase.projectId',
  );
});
