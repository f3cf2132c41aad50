import type { ShareText } from './share'

/** Most desktop browsers have no share sheet, so there the text goes to the clipboard. */
export const shareText: ShareText = async (text) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text)
    return 'copied'
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error
  })
  return 'offered'
}
