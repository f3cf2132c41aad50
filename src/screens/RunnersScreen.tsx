import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { PlanMyDayRow } from '@/components/dayPlan/PlanMyDayRow'
import { RunnerList } from '@/components/runners/RunnerList'
import { StartLinePicture } from '@/components/runners/StartLinePicture'
import { Button, EmptyState, IconButton, Screen, ScreenHeader, Wordmark } from '@/components/shared'
import { useIsWide } from '@/hooks/useIsWide'
import { useRunners } from '@/hooks/usePlan'
import { useAppNavigation } from '@/navigation/routes'

export function RunnersScreen(): ReactNode {
  const navigation = useAppNavigation()
  const isWide = useIsWide()
  const isEmpty = useRunners().length === 0
  const add = (): void => navigation.navigate('RunnerForm')
  const open = (runnerId: string): void => navigation.navigate('Dashboard', { runnerId })

  return (
    <Screen
      scroll={isEmpty}
      header={
        <ScreenHeader
          large
          title={isWide ? 'Runners' : <Wordmark />}
          actions={<IconButton variant="ink" icon={Plus} label="Add a runner" onPress={add} />}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          picture={<StartLinePicture />}
          title="Add the runner you're cheering&nbsp;for"
          message="Give their wave and goal time, and Cheerstop tells you where to stand and the minute to leave."
        >
          <Button icon={Plus} label="Add runner" onPress={add} />
        </EmptyState>
      ) : (
        <RunnerList
          onOpen={open}
          underMap={<PlanMyDayRow onPress={() => navigation.navigate('DayPlan')} />}
        />
      )}
    </Screen>
  )
}
