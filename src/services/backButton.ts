import { BackHandler } from 'react-native'

/** Takes over Android's Back button, and gives the way to hand it back. */
export type CatchBackButton = (onBack: () => void) => () => void

export const catchBackButton: CatchBackButton = (onBack) => {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack()
    return true
  })
  return () => listener.remove()
}
