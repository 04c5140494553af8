import { basePortOr, TEST_BASE_PORT } from '../dev/stack/layout';
import { script } from '../dev/stack/script';
import { startStack } from '../dev/stack/startStack';

// `npm test` runs Jest and then Playwright in a throw-away stack.
// `npm test -- jest test/rules` runs that one command in it instead.
script(async () => {
  const [command, ...args] = process.argv.slice(2);
  const { run, stop } = await startStack({
    basePort: basePortOr(TEST_BASE_PORT),
  });
  try {
    if (command) {
      return await run(command, ...args);
    }
    const jestExitCode = await run('jest');
    if (jestExitCode !== 0) {
      return jestExitCode;
    }
    return await run('playwright', 'test', '--project=app');
  } finally {
    await stop();
  }
});
