import Footprints from 'lucide-react-native/icons/footprints'
import type { ReactNode } from 'react'
import { Icon, LineBadge, Row, Text, Touchable, Well } from '@/components/shared'
import { atlas } from '@/data/atlas'
import type { Spot } from '@/domain/atlas'
import { legsOf } from '@/domain/directions/steps'
import type { NextMove } from '@/domain/hero'
import { useFormat } from '@/hooks/useFormat'

/** Where to go after this spot. */
export function NextMoveRow({
  move,
  onOpen,
}: {
  move: NextMove
  onOpen: (spot: Spot) => void
}): ReactNode {
  const { time } = useFormat().clockParts(move.journey.leaveBy)
  const line = legsOf(atlas, move)[0]?.routes[0]
  return (
    <Touchable onPress={() => onOpen(move.spot)}>
      <Well gap="xs">
        <Row gap="sm">
          {line ? <LineBadge line={line} /> : <Icon icon={Footprints} />}
          <Row grow wrap justify="between" gap="xs">
            <Text variant="caption" tone="quiet">
              Then {move.spot.name}
            </Text>
            <Text variant="control">Leave {time}</Text>
          </Row>
        </Row>
        {move.onlyIfSeen && (
          <Text variant="caption" tone="warning">
            Only if you have seen them by then.
          </Text>
        )}
      </Well>
    </Touchable>
  )
}
