export type PreviewOptions = {
  /** Null is the user's own journal, `''` the sample workshop, and a number that many generated projects. */
  sample: string | null;
  /** Operations that fail: `open`, `read`, `write`, `photo`, `zip`, `render`. */
  failures: string[];
  /** Permissions that are denied: `camera`, `notifications`. */
  deniedPermissions: string[];
};

const SAMPLE_KEY = 'sample';

/** Navigation drops the query string, so the browser tab remembers `sample` across reloads. */
export function readPreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(location.search);
  const sample = parameters.get(SAMPLE_KEY) ?? sessionStorage.getItem(SAMPLE_KEY);
  if (sample !== null) sessionStorage.setItem(SAMPLE_KEY, sample);
  return {
    sample,
    failures: parameters.getAll('fail'),
    deniedPermissions: parameters.getAll('deny'),
  };
}
