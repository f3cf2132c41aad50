import type { ReactElement, ReactNode } from 'react'
import { OriginQuestion } from '@/components/origin/OriginQuestion'
import { WaveTimesNote } from '@/components/runnerForm/WaveTimesNote'
import { Card, Text } from '@/components/shared'
import { useColors } from '@/hooks/useColors'
import { useIsAwayFromNewYork } from '@/hooks/useFormat'
import { Answer } from './Answer'
import { AtSpot } from './AtSpot'
import { FinishArea } from './FinishArea'
import { Finished } from './Finished'
import { Leave } from './Leave'
import { OnTheWay } from './OnTheWay'
import { StepDetails } from './StepDetails'
import type { AnsweringKind, CardProps, HeroProps } from './types'

/** The one thing to do now for a runner. */
export function NextStepCard({ plan, actions }: CardProps): ReactNode {
  const { warning } = useColors()
  const isAway = useIsAwayFromNewYork()
  const { hero, runner, progress, now } = plan
  const awaitsWave = runner.startOverride === null && now < progress.start
  return (
    <Card gap="md" style={hero.kind === 'leave' && hero.urgent && { borderColor: warning }}>
      {hero.kind === 'no-origin' ? (
        <OriginQuestion reason={hero.reason} onSearch={actions.changeOrigin} />
      ) : (
        <>
          <Answer plan={plan} hero={hero} actions={actions} />
          <WhatToDo plan={plan} hero={hero} actions={actions} />
          <StepDetails plan={plan} actions={actions} />
        </>
      )}
      {awaitsWave && <WaveTimesNote raceYear={runner.raceYear} />}
      {!awaitsWave && isAway && (
        <Text variant="caption" tone="quiet">
          All times are New York time.
        </Text>
      )}
    </Card>
  )
}

function WhatToDo({ hero, ...props }: HeroProps<AnsweringKind>): ReactElement {
  switch (hero.kind) {
    case 'finished':
      return <Finished {...props} />
    case 'on-the-way':
      return <OnTheWay {...props} hero={hero} />
    case 'at-spot':
      return <AtSpot {...props} hero={hero} />
    case 'leave':
      return <Leave {...props} hero={hero} />
    case 'finish-area':
      return <FinishArea {...props} hero={hero} />
  }
}
