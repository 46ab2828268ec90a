/** Fills each `{slot}` in one pass, so nothing in a member's name is read as a slot or a pattern. */
export function fillSlots(passage: string, slots: Record<string, string>): string {
  return passage.replace(/\{(\w+)\}/g, (_, slot: string) => slots[slot]);
}
