import type { ReactNode } from 'react'
import { FinishMap } from '@/components/map'
import { Card, Text } from '@/components/shared'
import { finishArea } from '@/data/finishArea'
import { FINISH_FACTS, LATE_FACTS } from '@/data/guide/finish'
import { GUIDE_YEAR } from '@/data/guide/sections'
import { finishRange, hasFinished, meetingRange } from '@/domain/forecast'
import type { Progress } from '@/domain/pace'
import { roundMinute } from '@/domain/time'
import { useFormat } from '@/hooks/useFormat'
import { useEntrants } from '@/hooks/useNextRace'
import { EntrantList } from '../EntrantList'
import { FactCard } from '../FactCard'
import { Topic } from '../Topic'
import { WalkOffTimeline } from '../WalkOffTimeline'

export function FinishSection(): ReactNode {
  return (
    <>
      <Topic title="After the finish">
        <Card gap="lg">
          <WalkOffTimeline />
          <MeetingTimes />
        </Card>
      </Topic>
      <Topic title="Where to watch and meet" edition={{ year: finishArea.year, of: 'map' }}>
        <FactCard picture={<FinishMap />} facts={FINISH_FACTS} />
      </Topic>
      <Topic title="If it's a long day" edition={{ year: GUIDE_YEAR, of: 'rules' }}>
        <FactCard facts={LATE_FACTS} />
      </Topic>
    </>
  )
}

function MeetingTimes(): ReactNode {
  const format = useFormat()

  function finishOf(progress: Progress): string {
    const { center } = finishRange(progress)
    return hasFinished(progress)
      ? `Finished at ${format.clock(center)}`
      : `Finishes about ${format.clock(roundMinute(center))}`
  }

  return (
    <EntrantList
      title="Likely meeting time"
      entrants={useEntrants()}
      rowOf={({ progress }) => ({
        subtitle: finishOf(progress),
        trailing: <Text variant="mono">{format.range(meetingRange(progress))}</Text>,
      })}
    />
  )
}
