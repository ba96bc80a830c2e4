/** Returns `4:05` or `1:04:05`. A negative duration is `0:00`. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = String(totalSeconds % 60).padStart(2, '0');
  return hours === 0
    ? `${minutes}:${secondsText}`
    : `${hours}:${String(minutes).padStart(2, '0')}:${secondsText}`;
}

/** Returns `4:20` for 260 minutes. */
export function formatHoursAndMinutes(durationMinutes: number): string {
  const totalMinutes = Math.round(durationMinutes);
  return `${Math.floor(totalMinutes / 60)}:${String(totalMinutes % 60).padStart(2, '0')}`;
}
