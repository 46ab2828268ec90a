import { execSync } from 'node:child_process';

import { installedChromium } from './chromium';

export default function getBrowser() {
  if (!installedChromium()) execSync('npx playwright install --only-shell chromium', { stdio: 'inherit' });
}
