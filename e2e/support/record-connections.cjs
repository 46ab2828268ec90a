// Preloaded into a server and its image process. It logs every way out, and lets only ALLOWED_ADDRESS through.
const dgram = require('node:dgram');
const dns = require('node:dns');
const { appendFileSync } = require('node:fs');
const net = require('node:net');

const { CONNECTION_LOG, ALLOWED_ADDRESS } = process.env;
const record = (line) => appendFileSync(CONNECTION_LOG, `${line}\n`);

function watch(owner, method, describe) {
  const original = owner[method];
  owner[method] = function (...args) {
    const target = describe(...args);
    if (target) record(target);
    if (target && target !== `connect ${ALLOWED_ADDRESS}`) throw new Error(`Stopped: ${target}`);
    return original.apply(this, args);
  };
}

watch(net.Socket.prototype, 'connect', (...args) => {
  const [first, second] = args.flat();
  return `connect ${typeof first === 'object' ? (first.path ?? `${first.host}:${first.port}`) : `${second}:${first}`}`;
});
watch(dgram.Socket.prototype, 'send', () => 'datagram');
for (const resolver of [dns, dns.promises, dns.Resolver.prototype, dns.promises.Resolver.prototype]) {
  for (const method of ['lookup', 'resolve', 'resolve4', 'resolve6'].filter((name) => resolver[name])) {
    watch(resolver, method, (host) => !net.isIP(host) && `look up ${host}`);
  }
}
record(process.send ? 'watching the image process' : 'watching the server');
