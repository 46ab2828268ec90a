/** Previews Cosmic Tea: one JSON line in, one reading out. The format is in docs/cosmic-tea.md. */
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';

import { composeReading } from '../src/astrology/reading/compose';
import { parseTeaLine } from './tea-input';

async function* readings(): AsyncGenerator<string> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    // Trimming also drops the byte-order mark that some editors put first.
    const text = line.trim();
    if (text) yield `${JSON.stringify(composeReading(parseTeaLine(text, lineNumber)))}\n`;
  }
}

if (process.stdin.isTTY) console.error('Paste one pair on each line, as in docs/cosmic-tea.md. Ctrl-D ends.');

try {
  await pipeline(readings, process.stdout, { end: false });
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException;
  // A reader such as `head` closing the pipe early is not a failure.
  if (code !== 'EPIPE') {
    console.error(message);
    process.exitCode = 1;
  }
  process.stdin.destroy();
}
