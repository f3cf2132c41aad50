import type { ReactNode } from 'react'
import { AlertsPage } from '@/components/welcome/AlertsPage'
import { IntroPage } from '@/components/welcome/IntroPage'
import { LocationPage } from '@/components/welcome/LocationPage'
import { guarded } from '@/hooks/useDoubleTapGuard'
import { useWelcome } from '@/hooks/useWelcome'

const PAGES = { intro: IntroPage, location: LocationPage, alerts: AlertsPage }

export function WelcomeScreen(): ReactNode {
  const flow = useWelcome()
  const Page = PAGES[flow.step]
  return <Page flow={{ ...flow, next: guarded(flow.next) }} />
}
