// Runs a long calculation that is written as a generator, which yields wherever it may be paused.

/** Half a frame, so that taps and drawing never wait long. */
const SLICE_MILLISECONDS = 8

export function runToEnd<Result>(work: Generator<void, Result>): Result {
  for (;;) {
    const step = work.next()
    if (step.done) return step.value
  }
}

/** Does none of the work in the caller's turn, and no more of it once the signal aborts. */
export async function runInSlices<Result>(
  work: Generator<void, Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (;;) {
    await new Promise((resume) => setTimeout(resume))
    if (signal.aborted) throw new Error('The work was called off')
    const pauseAt = performance.now() + SLICE_MILLISECONDS
    do {
      const step = work.next()
      if (step.done) return step.value
    } while (performance.now() < pauseAt)
  }
}
