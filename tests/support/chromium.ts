/** The Chromium that is installed here: CHROMIUM_PATH, else the one on PATH, else Playwright's own. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)));

export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath.find(existsSync) };
