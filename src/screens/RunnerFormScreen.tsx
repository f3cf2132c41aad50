import { useState, type ReactNode } from 'react'
import { RunnerForm } from '@/components/runnerForm/RunnerForm'
import { hasRoomForRunner } from '@/domain/edits/runners'
import { LIST_IS_FULL } from '@/domain/form/runnerForm'
import { useRunners } from '@/hooks/usePlan'
import { useAppNavigation, useParams } from '@/navigation/routes'
import { DeadEnd, NotFound } from './DeadEnd'

export function RunnerFormScreen(): ReactNode {
  const navigation = useAppNavigation()
  const runnerId = useParams<'RunnerForm'>()?.runnerId
  // The list as it was on opening, so that a later change never takes the form from under a thumb.
  const [runners] = useState(useRunners())
  const runner = runners.find(({ id }) => id === runnerId)
  const title = runnerId ? 'Edit runner' : 'Add runner'
  const toList = (): void => navigation.popTo('Tabs', { screen: 'Runners' })

  if (runnerId && !runner) return <NotFound what="runner" />
  if (!runner && !hasRoomForRunner({ runners })) {
    return <DeadEnd heading={title} title="Your list is full" message={LIST_IS_FULL} />
  }
  return (
    <RunnerForm
      key={runnerId}
      title={title}
      runner={runner}
      onClose={navigation.goBack}
      onSaved={runner ? navigation.goBack : toList}
      onDeleted={toList}
    />
  )
}
