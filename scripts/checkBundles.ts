import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/** Each is exported with source maps, which list every module in a bundle. */
const BUNDLE_DIRECTORIES = [
  'build/bundles/_expo/static/js/ios',
  'build/bundles/_expo/static/js/android',
  'build/bundles/_expo/static/js/web',
];

const DEVELOPMENT_MODULE_PATTERN = /^\/?(?:dev|test|scripts)\/|\.test\.tsx?$/;
const DEVELOPMENT_TEXTS = ['Load sample data', 'fake-reply', 'demo-clearvitae', 'clearvitae.test'];

function findDevelopmentContent(path: string): string[] {
  const content = readFileSync(path, 'utf8');
  if (!path.endsWith('.map')) return DEVELOPMENT_TEXTS.filter((text) => content.includes(text));
  const { sources }: { sources: string[] } = JSON.parse(content);
  return sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
}

/** Fails when a production bundle holds a module or a text from dev/, test/ or scripts/. */
function checkBundles(): void {
  for (const directory of BUNDLE_DIRECTORIES) {
    const paths = readdirSync(directory).map((name) => join(directory, name));
    if (!paths.some((path) => path.endsWith('.map')))
      throw new Error(`${directory} has no source map.`);
    const findings = paths.flatMap(findDevelopmentContent);
    if (findings.length > 0)
      throw new Error(`${directory} holds development content: ${findings.join(', ')}`);
    console.log(`The ${basename(directory)} bundle holds no test login, fake or sample account.`);
  }
}

checkBundles();
