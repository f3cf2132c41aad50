/** Has the browser ask before it reloads or closes the page. Gives the way to stop. */
export type GuardPageExit = () => () => void

/** A phone has no page to leave. */
export const guardPageExit: GuardPageExit = () => () => undefined
