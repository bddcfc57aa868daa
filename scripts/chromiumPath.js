const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const folders = (process.env.PATH ?? '').split(delimiter);
const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);

/** The browser in `CHROMIUM_PATH`, else one on the PATH. With neither, Playwright uses its own. */
exports.chromiumPath = process.env.CHROMIUM_PATH || onPath;
