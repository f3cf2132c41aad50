import { PortalProvider } from '@gorhom/portal'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, useState, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { palettes } from '@/constants/theme'
import { SchemeContext } from '@/hooks/useColors'
import { Frame } from './Frame'
import { QuestionDialog } from './QuestionDialog'

// Queries must run offline too. There is one for each spot at most, so none needs a cleanup timer.
const QUERY_DEFAULTS = { queries: { networkMode: 'always', gcTime: Infinity } } as const

/** Everything that screens take for granted: theme, safe areas, gestures, sheets and feedback. */
export function Shell({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }))

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].page)
  }, [scheme])

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <SchemeContext value={scheme}>
            <PortalProvider>
              <StatusBar style="auto" />
              <Frame>{children}</Frame>
              <QuestionDialog />
            </PortalProvider>
          </SchemeContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
