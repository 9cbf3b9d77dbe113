// Colours for categories without an order, such as carriers and serving cells.

/** The colour-blind-safe Okabe-Ito palette, with a darker yellow and a purple. */
export const CATEGORY_COLORS = [
  '#0072B2',
  '#E69F00',
  '#009E73',
  '#CC79A7',
  '#56B4E9',
  '#D55E00',
  '#B5A800',
  '#7A4FC9',
];
