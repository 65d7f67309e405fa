import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** How Playwright starts the Chromium that is installed, since it downloads none of its own. */
export function chromiumOptions(...args: string[]) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args };
}
