// npm runs this after every install in a checkout, which should stay quick, and when it installs
// the package from a git URL, which needs the build. Only then is the checkout in npm's cache.
import { existsSync, realpathSync } from 'node:fs';
import { sep } from 'node:path';

const cache = process.env.npm_config_cache;
if (cache && existsSync(cache) && process.cwd().startsWith(realpathSync(cache) + sep)) {
  await import('./build.mjs');
}
