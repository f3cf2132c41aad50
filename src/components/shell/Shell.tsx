import { PortalProvider } from '@gorhom/portal'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, useState, type ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { palettes } from '@/constants/theme'
import { SchemeContext, schemeOf } from '@/hooks/useColors'
import { CrashScreen } from './CrashScreen'
import { Frame } from './Frame'
import { QuestionDialog } from './QuestionDialog'

// Queries must run offline too. There is one for each spot at most, so none needs a cleanup timer.
const QUERY_DEFAULTS = { queries: { networkMode: 'always', gcTime: Infinity } } as const

/** Everything that screens take for granted: theme, safe areas, gestures, sheets and feedback. */
export function Shell({
  children,
  onRecover,
}: {
  children: ReactNode
  onRecover?: () => void
}): ReactNode {
  const scheme = schemeOf(useColorScheme())
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }))

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].page)
  }, [scheme])

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <SchemeContext value={scheme}>
            <ErrorBoundary
              onReset={onRecover}
              fallbackRender={(crash) => (
                <Frame>
                  <CrashScreen {...crash} />
                </Frame>
              )}
            >
              <PortalProvider>
                <StatusBar style="auto" />
                <Frame>{children}</Frame>
                <QuestionDialog />
              </PortalProvider>
            </ErrorBoundary>
          </SchemeContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
