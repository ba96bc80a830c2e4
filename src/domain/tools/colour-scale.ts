/** `colour` is six-digit hex. */
export type Swatch = { temperatureC: number; name: string; colour: string };

/** Swatches by rising temperature. Each name holds from its temperature up to the next. */
export type ColourScale<Entry extends Swatch = Swatch> = readonly [Entry, ...Entry[]];

// The functions are worklets, so that a slider can call them on the UI thread.

/** Returns the first swatch below the scale, and the last above it. */
export function findSwatch<Entry extends Swatch>(
  scale: ColourScale<Entry>,
  temperatureC: number,
): Entry {
  'worklet';
  return scale.findLast((swatch) => swatch.temperatureC <= temperatureC) ?? scale[0];
}

/** Interpolates in sRGB and clamps at both ends. Returns six-digit hex. */
export function interpolateColour(scale: ColourScale, temperatureC: number): string {
  'worklet';
  const lower = findSwatch(scale, temperatureC);
  const upper = scale.find((swatch) => swatch.temperatureC > temperatureC);
  if (upper === undefined || upper.temperatureC === lower.temperatureC) return lower.colour;

  const fraction = (temperatureC - lower.temperatureC) / (upper.temperatureC - lower.temperatureC);
  const channels = [1, 3, 5].map((offset) => {
    const from = parseInt(lower.colour.slice(offset, offset + 2), 16);
    const to = parseInt(upper.colour.slice(offset, offset + 2), 16);
    return Math.round(from + (to - from) * fraction)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}
