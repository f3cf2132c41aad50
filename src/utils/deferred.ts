interface Deferred {
  request: () => void
  /** Runs a waiting job at once. */
  flush: () => void
  cancel: () => void
}

/** Runs a job once, this long after the first of any number of requests. */
export function deferred(job: () => unknown, milliseconds: number): Deferred {
  let timer: ReturnType<typeof setTimeout> | undefined
  const cancel = (): void => {
    clearTimeout(timer)
    timer = undefined
  }
  const flush = (): void => {
    if (timer === undefined) return
    cancel()
    job()
  }
  return { request: () => void (timer ??= setTimeout(flush, milliseconds)), flush, cancel }
}
