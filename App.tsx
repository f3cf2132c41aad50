import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState, type ReactNode } from 'react'
import { AlertBanner } from '@/components/alerts/AlertBanner'
import { RehearsalBar } from '@/components/rehearsal/RehearsalBar'
import { LiveSnapshotProvider } from '@/components/shared'
import { Shell } from '@/components/shell/Shell'
import { StorageNotice } from '@/components/shell/StorageNotice'
import { useAlertTaps, useAlertWatch } from '@/hooks/useAlertWatch'
import { useAppFonts } from '@/hooks/useAppFonts'
import { useRunningClock } from '@/hooks/useClock'
import { useLocationWatch } from '@/hooks/useLocation'
import { useSetting } from '@/hooks/useSetting'
import { useLoadedData } from '@/hooks/useStorage'
import { openRunner } from '@/navigation/openRunner'
import { RootNavigator } from '@/navigation/RootNavigator'

void SplashScreen.preventAutoHideAsync()

export function App(): ReactNode {
  const hasFonts = useAppFonts()
  const hasData = useLoadedData()
  const isReady = hasFonts && hasData
  const [hasCrashed, setCrashed] = useState(false)

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <Shell onRecover={() => setCrashed(true)}>
      <LoadedApp startAtHome={hasCrashed} />
    </Shell>
  )
}

function LoadedApp({ startAtHome }: { startAtHome: boolean }): ReactNode {
  const [onboarded] = useSetting('onboarded')
  return (
    <>
      <Watchers />
      <StorageNotice />
      <LiveSnapshotProvider>
        <RehearsalBar />
        <AlertBanner onOpen={openRunner} />
      </LiveSnapshotProvider>
      <RootNavigator onboarded={onboarded} startAtHome={startAtHome} />
    </>
  )
}

/** A component of its own, so that what these hooks watch never renders the screens again. */
function Watchers(): null {
  useRunningClock()
  useLocationWatch()
  useAlertWatch()
  useAlertTaps(openRunner)
  return null
}
