/** Calls back when another copy of the app changes storage. Gives the way to stop. */
export type WatchOtherTabs = (onChange: () => void) => () => void

/** A phone runs one copy. */
export const watchOtherTabs: WatchOtherTabs = () => () => undefined
