// Installs what a fresh clone lacks: the libraries and, with --browser, a Chromium. It is JavaScript since it runs before them.
const { spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const { existsSync } = require('node:fs');
const { chromiumPath } = require('./chromiumPath');

const NPM = process.env.npm_execpath;
const REMINDER_MS = 15_000;
const HOW_TO_GET_A_BROWSER =
    'install Chromium (on Debian, "apt-get install chromium") or set CHROMIUM_PATH to a Chrome or Chromium';

function fail(message) {
    console.error(message);
    process.exit(1);
}

/** Says whether npm succeeded. Its log level is set again, since `npm run -s` would hand down one that hides even errors. */
async function npm(...args) {
    const child = spawn(process.execPath, [NPM, '--loglevel=notice', ...args], { stdio: ['ignore', process.stderr, 'inherit'] });
    const reminder = setInterval(() => console.error(`Still installing, after ${Math.round(process.uptime())} s.`), REMINDER_MS);
    const [exitCode] = await once(child, 'exit');
    clearInterval(reminder);
    return exitCode === 0;
}

const hasLibraries = () => spawnSync(process.execPath, [NPM, 'ls', '--depth=0', '--include=dev'], { stdio: 'ignore' }).status === 0;

async function setUp(needsBrowser) {
    const lacksBrowser = needsBrowser && !chromiumPath;
    if (lacksBrowser) {
        console.error("There is no Chromium on the PATH, so the tests use Playwright's, which is downloaded once.");
        console.error(`To do without the download, ${HOW_TO_GET_A_BROWSER}.`);
    } else if (needsBrowser && !existsSync(chromiumPath)) {
        fail(`CHROMIUM_PATH names ${chromiumPath}, which does not exist. Correct it, or unset it.`);
    }
    if (!hasLibraries()) {
        console.error('Installing the libraries. This takes a few minutes, the first time only.');
        if (!(await npm('ci', '--include=dev'))) fail('The install failed, for the reason above. Mend that, and run this again.');
    }
    if (lacksBrowser && !(await npm('exec', '--', 'playwright', 'install', '--only-shell', 'chromium'))) {
        fail(`The download of Chromium failed. To run the tests, ${HOW_TO_GET_A_BROWSER}.`);
    }
}

void setUp(process.argv.includes('--browser'));
