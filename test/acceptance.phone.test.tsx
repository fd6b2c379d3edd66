import { CHECKS } from './acceptance';
import { PhoneApp } from './phoneApp';

for (const [name, steps, locale] of CHECKS) test(name, () => steps(new PhoneApp(locale)));
