import { useRoute } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { AlertsPage } from '@/components/welcome/AlertsPage'
import { IntroPage } from '@/components/welcome/IntroPage'
import { LocationPage } from '@/components/welcome/LocationPage'
import { useSetting } from '@/hooks/useSetting'
import { guarded } from '@/hooks/useTapGuard'
import { useAppNavigation } from '@/navigation/routes'
import { present } from '@/utils/lists'

/** Each page is a route, so that every kind of Back turns to the one before. */
export const WELCOME_PAGES = [
  { name: 'Welcome', Page: IntroPage },
  { name: 'WelcomeLocation', Page: LocationPage },
  { name: 'WelcomeAlerts', Page: AlertsPage },
] as const

/** A page of the first launch. Going past the last one ends it for good. */
export function WelcomeScreen(): ReactNode {
  const navigation = useAppNavigation()
  const route = useRoute()
  const [, setOnboarded] = useSetting('onboarded')
  const index = WELCOME_PAGES.findIndex(({ name }) => name === route.name)
  const { Page } = present(WELCOME_PAGES[index], 'welcome page')
  const before = WELCOME_PAGES[index - 1]
  const after = WELCOME_PAGES[index + 1]

  function next(): void {
    // A prompt can be answered after its page was left.
    if (!navigation.isFocused()) return
    if (after) navigation.navigate(after.name)
    else setOnboarded(true)
  }

  return (
    <Page
      flow={{
        index,
        count: WELCOME_PAGES.length,
        next: guarded(next),
        back: before && (() => navigation.popTo(before.name)),
      }}
    />
  )
}
