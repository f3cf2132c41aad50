import { useState, type ReactNode } from 'react'
import { Card } from '@/components/shared'
import { CROWD_HOURS } from '@/data/guide/waves'
import { spots } from '@/data/spots'
import { wavesFor } from '@/data/starts'
import { timeAt, waveCrowds } from '@/domain/guide/waveCrowds'
import { passRange, type Progress } from '@/domain/pace'
import { useFormat } from '@/hooks/useFormat'
import { useEntrants, useNextRace } from '@/hooks/useNextRace'
import { present } from '@/utils/lists'
import { CrowdChart } from './drawings/CrowdChart'
import { Answer, EntrantList } from './EntrantList'
import { Pager } from './Pager'
import { Topic } from './Topic'

const MIDDLE_SPOT = Math.floor(spots.length / 2)

/** When each wave, and each of the user's runners, passes a chosen spot. */
export function CrowdTimes(): ReactNode {
  const format = useFormat()
  const { raceYear } = useNextRace()
  const entrants = useEntrants()
  const [place, setPlace] = useState(MIDDLE_SPOT)
  const { name, courseMeters } = present(spots[place], 'spot')
  const pages = spots.map((spot) => ({
    id: spot.id,
    title: spot.name,
    subtitle: format.courseMark(spot.courseMeters),
  }))

  const timeOf = (progress: Progress): string =>
    courseMeters > progress.anchor.courseMeters
      ? format.range(passRange(progress, courseMeters))
      : `Passed about ${format.clock(timeAt(progress, courseMeters))}`

  return (
    <Topic title="When the crowd comes through">
      <Card gap="lg">
        <Pager noun="spot" pages={pages} place={place} onChange={setPlace} />
        <CrowdChart
          spotName={name}
          {...waveCrowds(wavesFor(raceYear), CROWD_HOURS, entrants, courseMeters)}
        />
        <EntrantList
          title="Your runners here"
          entrants={entrants}
          rowOf={({ progress }) => ({
            children: <Answer>{timeOf(progress)}</Answer>,
          })}
        />
      </Card>
    </Topic>
  )
}
