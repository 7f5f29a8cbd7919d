// Stryker runs Jest once a mutant. As one file, these tests load the rules only once a run.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';

const OF_MUTATED_RULES =
  /^(money|typed-number|coverage|claim|billing|arrears|payment-|booking-|proposal|check-submission).*\.test\.js$/;

// Few and fixed runs, so that the score rests on the worked examples and never on luck.
fc.configureGlobal({ numRuns: 5, seed: 1 });

for (const file of readdirSync(path.dirname(__dirname))) {
  if (!OF_MUTATED_RULES.test(file)) continue;
  describe(file, () => {
    require(`../${file}`);
  });
}
