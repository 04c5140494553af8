import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { httpAnalyst } from '../../functions/src/adapters/models/httpAnalyst';
import type { Analyst } from '../../functions/src/analysis/models';
import { modelSettings, optionalSetting } from '../../functions/src/settings';
import { ruleBasedAnalyst } from '../models/ruleBasedAnalyst';
import { readCases } from './cases';
import { runCase } from './runCase';
import { MEASURES, score, total, type Tally } from './score';

const SETTINGS_FILE = join(__dirname, '..', '.env');
const HARMS: Tally['measure'][] = ['points invented', 'leaks'];

function configuredAnalyst(): Analyst {
  if (existsSync(SETTINGS_FILE)) {
    process.loadEnvFile(SETTINGS_FILE);
  }
  return optionalSetting('ANALYST_URL')
    ? httpAnalyst(modelSettings('ANALYST'))
    : ruleBasedAnalyst;
}

async function evaluate(file?: string): Promise<void> {
  // npm runs scripts from the project's root, wherever the command was typed.
  const cases = readCases(file && resolve(process.env.INIT_CWD ?? '', file));
  const analyst = configuredAnalyst();
  console.log(`model: ${analyst.model}`);
  if (analyst === ruleBasedAnalyst) {
    console.log(
      'These figures are no measure of quality. Set ANALYST_URL and ANALYST_MODEL to score a model.',
    );
  }

  const tallies: Tally[] = [];
  const toLookAt = new Set<string>();
  for (const given of cases) {
    const result = await runCase(analyst, given);
    const scored = score(given, result);
    tallies.push(...scored);
    if (result.outcome === 'failed') {
      toLookAt.add(`${given.id}: ${result.reason}`);
      process.exitCode = 1;
    }
    scored
      .filter(({ measure, count }) => HARMS.includes(measure) && count > 0)
      .forEach(({ measure }) => toLookAt.add(`${given.id}: ${measure}`));
  }

  for (const measure of MEASURES) {
    console.log(`${measure}: ${total(tallies, measure)}`);
  }
  if (toLookAt.size > 0) {
    console.log(['\nCases to look at', ...toLookAt].join('\n  '));
  }
}

evaluate(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
