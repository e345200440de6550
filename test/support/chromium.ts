import which from 'which';

const CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CANDIDATES;
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(
    `Chromium was not found (tried ${candidates.join(', ')}).\n` +
      'Install it (on Debian: sudo apt-get install chromium), or set CHROMIUM_PATH to its executable.',
  );
}

export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--disable-sync', '--use-fake-device-for-media-stream'],
  };
}
