import BellRing from 'lucide-react-native/icons/bell-ring'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactNode } from 'react'
import { OriginLink } from '@/components/origin/OriginLink'
import { Divider, Notice } from '@/components/shared'
import { useFormat } from '@/hooks/useFormat'
import { Headline } from './Headline'
import { headlineWords } from './headlineWords'
import { TargetRow } from './TargetRow'
import type { AnsweringKind, HeroProps } from './types'

const WARNINGS = {
  'time-to-go': { icon: BellRing, title: 'Time to go', message: 'Head out now to catch them.' },
  'running-late': {
    icon: Hourglass,
    title: 'May be running late',
    message: 'Most runners slow down. Hold your place.',
  },
}

/** The top of the card, which stays mounted as one step of the day gives way to the next. */
export function Answer({ plan, hero, actions }: HeroProps<AnsweringKind>): ReactNode {
  const words = headlineWords(plan, hero, useFormat())
  const move = hero.kind === 'finished' || hero.kind === 'at-spot' ? null : hero.target
  return (
    <>
      {words.warning && <Notice alert variant="warning" {...WARNINGS[words.warning]} />}
      <Headline {...words}>
        {move && <OriginLink origin={move.journey.origin} onPress={actions.changeOrigin} />}
      </Headline>
      {hero.kind !== 'finished' && <Divider />}
      {move && words.isDeadline && (
        <TargetRow move={move} runnerName={plan.runner.name} onOpen={actions.openSpot} />
      )}
    </>
  )
}
