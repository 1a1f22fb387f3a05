import { exitWithError } from '../startup-errors.ts';
import { runDevApi } from './run-dev-api.ts';

const { summary } = await runDevApi().catch(exitWithError);
console.log(summary);
