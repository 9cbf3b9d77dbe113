// Sends requests simultaneously and counts their outcomes.

export function runConcurrently<Result>(
  length: number,
  operation: (index: number) => Promise<Result>
): Promise<Result[]> {
  return Promise.all(Array.from({ length }, (_, index) => operation(index)));
}

export function countStatuses(
  responses: { status: number }[]
): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
