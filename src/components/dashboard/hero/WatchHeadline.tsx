import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactNode } from 'react'
import { Notice } from '@/components/shared'
import type { Target } from '@/domain/hero'
import type { RunnerPlan } from '@/domain/plan'
import { roundMinute } from '@/domain/time'
import { useFormat } from '@/hooks/useFormat'
import { countdownTo } from './countdown'
import { Headline } from './Headline'

interface WatchHeadlineProps {
  plan: RunnerPlan
  target: Target
  lead: string
  children?: ReactNode
}

/** The range at a spot, and how long to keep watching after it. */
export function WatchHeadline({
  plan: { runner, now },
  target,
  lead,
  children,
}: WatchHeadlineProps): ReactNode {
  const format = useFormat()
  const { spot, passing, mayBeLate } = target
  const until = format.watchEnd(passing)
  return (
    <>
      {mayBeLate && (
        <Notice
          alert
          variant="warning"
          icon={Hourglass}
          title="May be running late"
          message="Most runners slow down. Hold your place."
        />
      )}
      <Headline
        lead={`${lead} · ${spot.name}`}
        figure={{ ...format.rangeParts(passing), period: '' }}
        note={`Keep watching until ${until}`}
        sentence={`${lead}: ${runner.name} passes ${spot.name} ${format.range(passing)}, and keep watching until ${until}.`}
        countdown={countdownTo(roundMinute(passing.earliest), now, runner.raceYear)}
        urgent={mayBeLate}
      >
        {children}
      </Headline>
    </>
  )
}
