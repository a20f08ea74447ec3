import which from 'which';

/** Launch options for the installed Chromium: the one that CHROMIUM names, or the one on PATH. */
export const chromiumLaunch = {
  executablePath: which.sync(process.env.CHROMIUM ?? 'chromium'),
};
