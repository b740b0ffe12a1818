/** WCAG's relative luminance at which black and white text contrast equally. */
const CROSSOVER = 0.179;

const linearChannel = (hex: string, position: number): number => {
  const value = Number.parseInt(hex.slice(position, position + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
};

/** Black or white, whichever reads better on a `#RRGGBB` colour. */
export const readableOn = (hex: string): string =>
  0.2126 * linearChannel(hex, 1) +
    0.7152 * linearChannel(hex, 3) +
    0.0722 * linearChannel(hex, 5) >
  CROSSOVER
    ? 'black'
    : 'white';
