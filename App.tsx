import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState, type ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { CrashScreen } from '@/components/shell/CrashScreen'
import { Shell } from '@/components/shell/Shell'
import { useAppFonts } from '@/hooks/useAppFonts'
import { RootNavigator } from '@/navigation/RootNavigator'

void SplashScreen.preventAutoHideAsync()

export function App(): ReactNode {
  const isReady = useAppFonts()
  const [hasCrashed, setCrashed] = useState(false)

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <Shell>
      <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => setCrashed(true)}>
        <RootNavigator onboarded startAtHome={hasCrashed} />
      </ErrorBoundary>
    </Shell>
  )
}
