/** A warning from React, Reanimated or any other library fails its test, since it often marks a fault on a phone. */
import { format } from 'node:util';

const warnings: string[] = [];

for (const level of ['warn', 'error'] as const) {
  console[level] = (...parts) => void warnings.push(format(...parts));
}

afterEach(() => {
  if (warnings.length > 0)
    throw new Error(`Warnings were logged:\n\n${[...new Set(warnings.splice(0))].join('\n\n')}`);
});
