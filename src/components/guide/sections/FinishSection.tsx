import type { ReactNode } from 'react'
import { FinishMap } from '@/components/map'
import { Card, Notice } from '@/components/shared'
import { finishArea } from '@/data/finishArea'
import { FINISH_FACTS, lateFacts } from '@/data/guide/finish'
import { GUIDE_YEAR } from '@/data/guide/sections'
import { finishRange, hasFinished, meetingRange } from '@/domain/forecast'
import type { Progress } from '@/domain/pace'
import { roundMinute } from '@/domain/time'
import { useFormat } from '@/hooks/useFormat'
import { useEntrants } from '@/hooks/useNextRace'
import { Answer, EntrantList } from '../EntrantList'
import { FactCard } from '../FactCard'
import { Topic } from '../Topic'
import { WalkOffTimeline } from '../WalkOffTimeline'

export function FinishSection(): ReactNode {
  const format = useFormat()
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
        <FactCard facts={lateFacts(format)} />
      </Topic>
    </>
  )
}

function MeetingTimes(): ReactNode {
  const format = useFormat()
  const entrants = useEntrants()

  function finishOf(progress: Progress): string {
    const { center } = finishRange(progress)
    return hasFinished(progress)
      ? `Finished at ${format.clock(center)}`
      : `Finishes about ${format.clock(roundMinute(center))}`
  }

  if (entrants.length === 0) {
    return <Notice message="Add a runner for this race to see when you can meet them." />
  }
  return (
    <EntrantList
      title="Likely meeting time"
      entrants={entrants}
      rowOf={({ progress }) => ({
        subtitle: finishOf(progress),
        children: <Answer>Meet {format.range(meetingRange(progress))}</Answer>,
      })}
    />
  )
}
