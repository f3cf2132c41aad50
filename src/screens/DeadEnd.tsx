import Signpost from 'lucide-react-native/icons/signpost'
import type { ReactNode } from 'react'
import { Button, EmptyState, Screen, ScreenHeader } from '@/components/shared'
import { useAppNavigation } from '@/navigation/routes'

interface DeadEndProps {
  heading: string
  title: string
  message: string
}

/** Stands in for a screen that cannot be shown, and leads back to the list. */
export function DeadEnd({ heading, ...reason }: DeadEndProps): ReactNode {
  const navigation = useAppNavigation()
  return (
    <Screen header={<ScreenHeader title={heading} onBack={navigation.goBack} />}>
      <EmptyState icon={Signpost} {...reason}>
        <Button
          label="Back to Runners"
          onPress={() => navigation.popTo('Tabs', { screen: 'Runners' })}
        />
      </EmptyState>
    </Screen>
  )
}

export function NotFound({ what }: { what: 'runner' | 'spot' }): ReactNode {
  return (
    <DeadEnd
      heading="Not found"
      title={`We can't find that ${what}`}
      message="The link may be old, or from another phone."
    />
  )
}
