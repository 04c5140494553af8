// Gradle and Xcode run this at the start of a release build.
import { requireAll, requireGoogleUrlScheme } from './requirements';
import { settings } from './settings';

const [platform] = process.argv.slice(2);

try {
  requireAll(settings);
  if (platform === 'ios') {
    requireGoogleUrlScheme(settings, process.env.GOOGLE_URL_SCHEME);
  }
} catch (error) {
  // Xcode lists a line that starts like this among the build's errors.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
