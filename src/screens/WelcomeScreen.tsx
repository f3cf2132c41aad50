import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AlertsPage } from '@/components/welcome/AlertsPage'
import { IntroPage } from '@/components/welcome/IntroPage'
import { LocationPage } from '@/components/welcome/LocationPage'
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard'
import { useWelcome } from '@/hooks/useWelcome'

const PAGES = { intro: IntroPage, location: LocationPage, alerts: AlertsPage }

export function WelcomeScreen(): ReactNode {
  const flow = useWelcome()
  const { isGuarding, guarded } = useDoubleTapGuard()
  const Page = PAGES[flow.step]
  return (
    <>
      <Page flow={{ ...flow, next: guarded(flow.next) }} />
      {isGuarding && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </>
  )
}
