import { Share } from 'react-native'

/** "offered" means that the share sheet opened, whatever the user then did with it. */
export type ShareText = (text: string) => Promise<'offered' | 'copied'>

export const shareText: ShareText = async (message) => {
  await Share.share({ message })
  return 'offered'
}
