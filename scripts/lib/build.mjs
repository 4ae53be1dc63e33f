import { readdirSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { EXPO, inRoot, runNode } from './run.mjs';
import { buildIfStale } from './stale.mjs';

const SHARED_SOURCES = ['core/src', 'package-lock.json', 'scripts/lib/build.mjs'];
const APP_SOURCES = [
  ...['app', 'assets', 'components', 'constants', 'hooks', 'public', 'services', 'stores'],
  ...[
    'app.json',
    'babel.config.js',
    'global.css',
    'index.ts',
    'metro.config.js',
    'tailwind.config.js',
  ],
];

/** @returns {Promise<void>} */
export function buildServer() {
  return buildIfStale(
    'server',
    ['server/src', 'package.json', ...SHARED_SOURCES],
    async (folder) => {
      const { build, stop } = await import('esbuild');
      await build({
        entryPoints: [inRoot('server/src/cli.ts'), inRoot('server/src/imports/cellsWorker.js')],
        entryNames: '[name]',
        outdir: folder,
        bundle: true,
        // Node keeps the source in memory. Names stay, for stack traces.
        minifyWhitespace: true,
        lineLimit: 200,
        platform: 'node',
        target: 'node20',
        format: 'esm',
        external: ['better-sqlite3', 'pg-native'],
        // The CommonJS packages in the bundle call `require`, which an ES module lacks.
        banner: {
          js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
        },
      });
      // Its helper process would otherwise live as long as the server.
      await stop();
      writeFileSync(`${folder}/package.json`, '{ "type": "module" }\n');
    },
  );
}

/**
 * Writes the .br and .gz twins that the server sends, so that it never compresses a bundle while
 * points are coming in.
 * @param {string} file
 * @returns {Promise<void>}
 */
async function precompress(file) {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 11 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** @param {string} project @param {string} folder @returns {Promise<void>} */
async function exportWeb(project, folder) {
  await runNode([EXPO, 'export', '--platform', 'web', '--output-dir', folder, project], {
    NODE_ENV: 'production',
    // That address is for phones. The web app talks to the server that serves it.
    EXPO_PUBLIC_API_URL: '',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
  const large = readdirSync(folder, { recursive: true }).filter((file) =>
    /\.(js|css|ttf)$/.test(file),
  );
  await Promise.all(large.map((file) => precompress(`${folder}/${file}`)));
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,ico,webmanifest}', 'icons/*'],
    // Expo puts the fonts under assets/node_modules, which Workbox skips by default.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    swDest: `${folder}/sw.js`,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    // A new version takes over the cache at once and shows at the next launch. Nothing reloads
    // an open page: it already holds all the code that scoring needs.
    skipWaiting: true,
    clientsClaim: true,
  });
}

/** @returns {Promise<void>} */
export function buildWeb() {
  return buildIfStale('web', [...APP_SOURCES, ...SHARED_SOURCES], (folder) =>
    exportWeb('.', folder),
  );
}

/** The launch benchmark's floor. @returns {Promise<void>} */
export function buildEmptyApp() {
  const project = 'bench/emptyApp';
  return buildIfStale('emptyApp', [`${project}/app`, 'package-lock.json'], (folder) =>
    exportWeb(project, folder),
  );
}
