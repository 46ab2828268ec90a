// Starts the server on the local network, and Expo's dev server pointed at it. Ending either ends both.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';

import { distPath } from '../src/config/paths';

const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|vmnet|vbox|utun|tun|tailscale)/i;

function localNetworkAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const host = process.env.HOST ?? localNetworkAddress();
if (!host) {
  console.error('This computer is on no local network. Join the phone’s Wi-Fi, or set HOST to the address to use.');
  process.exit(1);
}
const port = process.env.PORT ?? '4000';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${port}`;
console.log(`The phone will use ${apiUrl}. If it can't reach that address, set HOST. Sign-in codes appear here.`);

const env = { ...process.env, HOST: host, PORT: port, EXPO_PUBLIC_API_URL: apiUrl };
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const children = [
  spawn(process.execPath, [distPath('server', 'cli.js')], { env, stdio: ['ignore', 'inherit', 'inherit'] }),
  spawn(process.execPath, [expo, 'start', ...process.argv.slice(2)], { env, stdio: 'inherit' }),
];

function stopBoth(): void {
  for (const child of children) if (!child.killed) child.kill();
}
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
