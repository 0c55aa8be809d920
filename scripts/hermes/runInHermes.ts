import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { transformSync, type TransformOptions } from '@babel/core';
import { build, type Plugin } from 'esbuild';

const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_PATH = resolve('node_modules/hermes-engine-cli', HERMES_DIRECTORY, 'hermes');
const CACHE_DIRECTORY = resolve('node_modules/.cache/hermes');

/** Transforms `source` with Babel, or returns the stored result of an identical earlier call. */
function transformWithCache(source: string, options: TransformOptions): string {
  const pluginSource = readFileSync('babel/adaptPdfjs.js', 'utf8');
  const cachePath = join(
    CACHE_DIRECTORY,
    createHash('sha256')
      .update(JSON.stringify([source, options, pluginSource]))
      .digest('hex'),
  );
  if (!existsSync(cachePath))
    writeFileSync(
      cachePath,
      transformSync(source, { ...options, configFile: false, compact: true })?.code ?? '',
    );
  return readFileSync(cachePath, 'utf8');
}

const pdfjsPlugin: Plugin = {
  name: 'adapt-pdfjs',
  setup(bundler) {
    bundler.onLoad({ filter: /pdfjs-dist.*\.mjs$/ }, ({ path }) => ({
      contents: transformWithCache(readFileSync(path, 'utf8'), {
        filename: path,
        plugins: ['./babel/adaptPdfjs.js'],
      }),
    }));
  },
};

async function bundleForHermes(contents: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    write: false,
    // Keeps the polyfills, which their packages mark as free of side effects.
    ignoreAnnotations: true,
    target: 'es2020',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    loader: { '.pdf': 'binary', '.docx': 'binary' },
    banner: { js: 'var global = globalThis, self = globalThis, window = globalThis;' },
    plugins: [pdfjsPlugin],
    logLevel: 'error',
  });
  return transformWithCache(outputFiles[0]?.text ?? '', {
    filename: 'bundle.js',
    sourceType: 'script',
    plugins: ['./scripts/hermes/inlineRegExps.js'],
    presets: [
      [
        'babel-preset-expo',
        {
          unstable_transformProfile: 'hermes-v0',
          enableBabelRuntime: false,
          worklets: false,
          reanimated: false,
        },
      ],
    ],
  });
}

/** Calls `run(input)` of the module at `entryPath` in Hermes, and returns its result through JSON. */
export async function runInHermes<Result>(
  entryPath: string,
  input: unknown = null,
): Promise<Result> {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const bundle = await bundleForHermes(`
    import './scripts/hermes/runtimeGlobals';
    import { run } from ${JSON.stringify(resolve(entryPath))};
    Promise.resolve().then(() => run(hermesInput)).then(
      (result) => print(JSON.stringify({ result })),
      (error) => print(JSON.stringify({ error: String(error?.stack ?? error) })),
    );`);
  const script = `var hermesInput = ${JSON.stringify(input)};\n${bundle}`;
  const scriptPath = join(CACHE_DIRECTORY, `${entryPath.replace(/\W/g, '-')}.js`);
  writeFileSync(scriptPath, script);

  const { stdout } = await promisify(execFile)(HERMES_PATH, ['-w', '-O', scriptPath], {
    maxBuffer: Infinity,
  });
  if (stdout === '') throw new Error(`run() of ${entryPath} never settled in Hermes.`);
  const { result, error }: { result: Result; error?: string } = JSON.parse(stdout);
  if (error) throw new Error(`run() of ${entryPath} failed in Hermes: ${error}`);
  return result;
}
