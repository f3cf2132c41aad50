import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import type { ReactNode } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { Button, Column, EmptyState, Screen, ScreenHeader, Wordmark } from '@/components/shared'

/** Takes the place of a screen that threw. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title={<Wordmark />} />}>
      <Column grow justify="center">
        <EmptyState
          icon={LifeBuoy}
          title="Cheerstop stumbled"
          message="Something went wrong on that screen. Your runners and sightings are safe."
        >
          <Button label="Back to Runners" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </Column>
    </Screen>
  )
}
