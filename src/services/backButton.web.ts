import type { CatchBackButton } from './backButton'

export const catchBackButton: CatchBackButton = () => () => undefined
