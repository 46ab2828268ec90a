/** Shades for the night gradient and the darker sky behind it. `text` keeps AA on the gradient's lightest end. */
export const night = {
  sky: '#0E0D28',
  text: 'rgba(255, 255, 255, 0.84)',
  line: 'rgba(255, 255, 255, 0.14)',
  glass: 'rgba(140, 135, 255, 0.13)',
  ember: '#F79A6B',
  dusk: '#B65FC4',
  goldLine: 'rgba(244, 201, 107, 0.45)',
  goldGlass: 'rgba(244, 201, 107, 0.14)',
} as const;
