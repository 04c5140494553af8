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
    return command
      ? await run(command, ...args)
      : (await run('jest')) ||
          (await run('playwright', 'test', '--project=app'));
  } finally {
    await stop();
  }
});
