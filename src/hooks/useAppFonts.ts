import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium'
import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular'
import { Sora_500Medium } from '@expo-google-fonts/sora/500Medium'
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold'
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold'
import { useFonts } from 'expo-font'
import { fonts } from '@/constants/theme'

/** True once text can be shown. If a font fails to load, the system's font stands in. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: Sora_400Regular,
    [fonts.medium]: Sora_500Medium,
    [fonts.semibold]: Sora_600SemiBold,
    [fonts.bold]: Sora_700Bold,
    [fonts.mono]: JetBrainsMono_500Medium,
  })
  return loaded || error !== null
}
