import { BADGE, CALLOUTS, textWidth } from './metrics'
import type { Callout } from './scene'
import { fitsIn, isClear, nearestOn, stepped, type Capsule, type Size } from './shapes'

export interface PlacedCallout extends Callout {
  shape: Capsule
}

const TURNS_DEG = [0, 45, -45, 90, -90, 135, -135, 180]
const TAIL_LENGTHS = [7, 14, 24]

function calloutWidth({ text, tone, routes = [] }: Callout): number {
  const { fontSize, padding } = CALLOUTS[tone]
  return routes.length * BADGE.step + textWidth(text, fontSize) + 2 * padding
}

/** How much of a pill may lie left of its tail. Beside a pin, it must grow away from it. */
function leftShares(sideways: number): number[] {
  if (Math.abs(sideways) < 1) return [0.5, 0.25, 0.75, 0, 1]
  return sideways < 0 ? [1] : [0]
}

/** Every place for the pill around its pin, the most wanted first. */
function pillsAround(callout: Callout, pin: Capsule): Capsule[] {
  const { radius } = CALLOUTS[callout.tone]
  const length = calloutWidth(callout) - 2 * radius
  return TURNS_DEG.flatMap((turn) =>
    TAIL_LENGTHS.flatMap((tail) => {
      const { x, y } = stepped(pin.from, pin.radius + tail + radius, callout.sideDeg + turn)
      return leftShares(x - pin.from.x).map((share) => ({
        from: { x: x - length * share, y },
        to: { x: x + length * (1 - share), y },
        radius,
      }))
    }),
  )
}

/** The first free place whose tail crosses no barrier, so that it stays on its side of the street. */
export function placeCallout(
  callout: Callout,
  pin: Capsule,
  room: { size: Size; taken: readonly Capsule[]; barriers: readonly Capsule[] },
): PlacedCallout | undefined {
  const shape = pillsAround(callout, pin).find(
    (pill) =>
      fitsIn(pill, room.size) &&
      isClear({ ...pill, radius: pill.radius + 2 }, room.taken) &&
      isClear({ from: pin.from, to: nearestOn(pill, pin.from), radius: 0 }, room.barriers),
  )
  return shape && { ...callout, shape }
}
