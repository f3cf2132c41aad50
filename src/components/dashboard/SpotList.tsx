import { FlashList } from '@shopify/flash-list'
import { createContext, useContext, type ReactNode } from 'react'
import type { ScrollViewProps } from 'react-native'
import { Column } from '@/components/shared'
import type { Spot } from '@/domain/atlas'
import type { RunnerPlan } from '@/domain/plan'
import type { Sighting } from '@/domain/records'
import { useContentStyle } from '@/hooks/useContentStyle'
import { useFormat } from '@/hooks/useFormat'
import { useTextRoom } from '@/hooks/useTextRoom'
import { passingWords, spectatorWords, targetIdOf } from './planWords'
import { SpotRow } from './SpotRow'

/** The least window width, at the normal text size, with room for a state beside a name. */
const ROOMY_WIDTH = 360
/** Far enough to hold every row, so that a screen reader or a keyboard reaches them all. */
const DRAW_DISTANCE = 2000
/** Holding the rows still would push a hero card that grows off the top of the screen. */
const FOLLOW_THE_TOP = { disabled: true }

interface SpotListProps {
  /** Null for the first frame, which holds only the children. */
  plan: RunnerPlan | null
  onOpen: (spot: Spot) => void
  onEdit: (sighting: Sighting) => void
  onScroll: ScrollViewProps['onScroll']
  /** The cards that scroll above the spots. */
  children: ReactNode
}

// The header reaches the list by context, so that a new hero card does not render the list again.
const HeaderContext = createContext<ReactNode>(null)

function Header(): ReactNode {
  return <Column gap="md">{useContext(HeaderContext)}</Column>
}

export function SpotList({ children, ...rows }: SpotListProps): ReactNode {
  return (
    <HeaderContext value={children}>
      <Rows {...rows} />
    </HeaderContext>
  )
}

function Rows({ plan, onOpen, onEdit, onScroll }: Omit<SpotListProps, 'children'>): ReactNode {
  const format = useFormat()
  const stacked = useTextRoom() < ROOMY_WIDTH
  return (
    <FlashList
      data={plan?.spots ?? []}
      keyExtractor={({ spot }) => spot.id}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      contentContainerStyle={useContentStyle()}
      onScroll={onScroll}
      ListHeaderComponent={Header}
      renderItem={({ item, index }) =>
        plan && (
          <SpotRow
            runnerId={plan.runner.id}
            spot={item.spot}
            state={item.state}
            sighting={item.sighting}
            missed={item.missed}
            mayBeLate={item.mayBeLate}
            passing={passingWords(item, plan.progress, format)}
            note={spectatorWords(item, format)}
            isTarget={item.spot.id === targetIdOf(plan)}
            isLast={index === plan.spots.length - 1}
            stacked={stacked}
            onOpen={onOpen}
            onEdit={onEdit}
          />
        )
      }
    />
  )
}
