import type { GuardPageExit } from './pageExit'

export const guardPageExit: GuardPageExit = () => {
  const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault()
  window.addEventListener('beforeunload', askFirst)
  return () => window.removeEventListener('beforeunload', askFirst)
}
