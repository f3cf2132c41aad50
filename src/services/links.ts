import { setStringAsync } from 'expo-clipboard'
import { openBrowserAsync } from 'expo-web-browser'

export async function openPage(url: string): Promise<void> {
  await openBrowserAsync(url)
}

/** Says whether the text reached the clipboard. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text)
}
