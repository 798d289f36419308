/** Writes assets/licences.json for the About page: the licence of each package that a bundle really holds. */
import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getProjectLicenses } from 'generate-license-file';

import { dependencies } from '../package.json';

function bundledPackages(): Set<string> {
  const folder = mkdtempSync(join(tmpdir(), 'licences-'));
  execSync(`npm run -s expo -- export --platform all --source-maps --no-bytecode --output-dir "${folder}"`);
  const sources = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.js.map'))
    .flatMap((path): string[] => JSON.parse(readFileSync(join(folder, path), 'utf8')).sources);
  rmSync(folder, { recursive: true });
  const names = sources.flatMap((path) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? []);
  // Direct dependencies count too, since some ship native code alone.
  return new Set([...names, ...Object.keys(dependencies)]);
}

/** Unwrapped, so that a narrow screen can wrap them, and so that Hermes stores a repeated one only once. */
function paragraphsOf(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

async function main(): Promise<void> {
  const bundled = bundledPackages();
  const texts: string[][] = [];
  const textOf = new Map<string, number>();
  for (const licence of await getProjectLicenses('./package.json', { omitVersions: true })) {
    const names = licence.dependencies.filter((name) => bundled.has(name));
    if (names.length === 0) continue;
    names.forEach((name) => textOf.set(name, texts.length));
    texts.push([licence.content, ...licence.notices].flatMap(paragraphsOf));
  }
  const packages = [...textOf.keys()].sort().map((name) => ({ name, text: textOf.get(name) }));
  writeFileSync('assets/licences.json', `${JSON.stringify({ packages, texts }, null, 1)}\n`);
  console.log(`${packages.length} packages`);
}

void main();
