/** Keeps the rest of a double tap from pressing whatever has just come under the finger. */
export type IgnoreSecondClick = () => void

/** On a phone the old screen is still there, sliding away. */
export const ignoreSecondClick: IgnoreSecondClick = () => undefined
