import type { Answer, Answers, Question } from './questions';

type Scored = Pick<Question, 'key' | 'score_map'>;

export function pointsFor({ score_map = {} }: Scored, answer: Answer | undefined): number {
  if (answer === undefined) return 0;
  if (typeof answer === 'boolean') return score_map[answer ? 'yes' : 'no'] ?? 0;
  if (typeof answer === 'string') return score_map[answer] ?? 0;
  const reached = Object.entries(score_map).filter(([from]) => Number(from) <= answer);
  return reached.sort(([a], [b]) => Number(b) - Number(a))[0]?.[1] ?? 0;
}

export function scoreOf(questions: readonly Scored[], answers: Answers): number {
  return questions.reduce((sum, question) => sum + pointsFor(question, answers[question.key]), 0);
}

export function highestScore(questions: readonly Scored[]): number {
  return questions.reduce((sum, { score_map = {} }) => sum + Math.max(0, ...Object.values(score_map)), 0);
}

export function reachesAlert(score: number, alertScore: number | null): alertScore is number {
  return alertScore !== null && score >= alertScore;
}
