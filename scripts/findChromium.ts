import which from 'which';

const DEFAULT_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Returns the executable named by the CHROMIUM variable, or else found on PATH. Exits if absent. */
export function findChromium() {
  const configuredPath = process.env.CHROMIUM;
  const commands = configuredPath ? [configuredPath] : DEFAULT_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  console.error(
    `Chromium was not found ${configuredPath ? `at CHROMIUM (${configuredPath})` : 'on PATH'}. ` +
      'Install it, or set CHROMIUM to the path of Chromium or Chrome.',
  );
  process.exit(1);
}
