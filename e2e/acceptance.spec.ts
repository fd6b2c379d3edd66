import { CHECKS } from '../test/acceptance';
import { test } from './support/test';

for (const [name, steps, locale = 'en-US'] of CHECKS) {
  test.describe(() => {
    test.use({ locale });
    test(name, ({ app }) => steps(app));
  });
}
