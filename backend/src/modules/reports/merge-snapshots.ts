import type { ReportSnapshot } from '../../../../contract/reports';

const MOST_MESSAGES = 200;
const MOST_PHOTOS = 60;
const MOST_CHARACTERS = 10_000;

function withLater(earlier: string, later: string, separator: string): string {
  if (earlier.includes(later) || earlier.length > MOST_CHARACTERS) return earlier;
  return earlier ? earlier + separator + later : later;
}

/** A repeated report adds what is new, and keeps what its subject has since changed. */
export function mergeSnapshots(earlier: ReportSnapshot, later: ReportSnapshot): ReportSnapshot {
  const messages = new Map([...earlier.messages, ...later.messages].map((message) => [message.id, message]));
  return {
    title: earlier.title && withLater(earlier.title, later.title ?? '', ' → '),
    text: withLater(earlier.text, later.text, '\n\n'),
    photo_ids: [...new Set([...earlier.photo_ids, ...later.photo_ids])].slice(0, MOST_PHOTOS),
    messages: [...messages.values()]
      .sort((one, other) => Date.parse(one.created_at) - Date.parse(other.created_at))
      .slice(-MOST_MESSAGES),
  };
}
