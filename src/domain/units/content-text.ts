import { formatReferenceRange, formatReferenceTemperature } from './format-quantity';
import type { UnitOptions } from './units';

/**
 * Puts the figures of bundled text into the user's units. `{815C}` and `{800-830C}` are converted.
 * Any other figure gives both forms, so that each is a round one: `{6 mm|1/4 in}`, `{30 °C|55 °F}`.
 */
export function formatContentText(text: string, options: UnitOptions): string {
  return text
    .replace(/\{(\d+)-(\d+)C\}/g, (_, min, max) =>
      formatReferenceRange({ min: Number(min), max: Number(max) }, options),
    )
    .replace(/\{(-?\d+)C\}/g, (_, temperatureC) =>
      formatReferenceTemperature(Number(temperatureC), options),
    )
    .replace(/\{([^{|}]+)\|([^{|}]+)\}/g, (_, metricText: string, imperialText: string) =>
      (options.unitSystem === 'metric' ? metricText : imperialText).replace(
        /\.(?=\d)/g,
        options.decimalSeparator,
      ),
    );
}
