/** Shades of white and gold for the night gradient. The text shades keep AA on its lightest end. */
export const night = {
  text: 'rgba(255, 255, 255, 0.84)',
  line: 'rgba(255, 255, 255, 0.16)',
  glass: 'rgba(255, 255, 255, 0.07)',
  goldLine: 'rgba(244, 201, 107, 0.45)',
  goldGlass: 'rgba(244, 201, 107, 0.14)',
} as const;
