import { isPassingScore, MAX_SCORE, PASSING_SCORE } from './progress';

/** `previousBestScore` is undefined on the first attempt. */
export function formatScoreMessage(score: number, previousBestScore: number | undefined): string {
  const isRetake = previousBestScore !== undefined;
  if (isRetake && previousBestScore > score)
    return `Your best score of ${previousBestScore}/${MAX_SCORE} still stands.`;
  if (!isPassingScore(score)) return `You need ${PASSING_SCORE} right answers to pass.`;
  if (score === MAX_SCORE) return 'Full marks. Now try it at the forge.';
  if (isRetake && score > previousBestScore)
    return `A new best, up from ${previousBestScore}/${MAX_SCORE}.`;
  return 'If you retake it, your best score is kept.';
}
