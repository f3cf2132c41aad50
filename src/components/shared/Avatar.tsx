import type { ReactNode } from 'react'
import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { runnerSwatch } from '@/constants/swatches'
import { useScheme } from '@/hooks/useColors'
import { Disc } from './Disc'
import { Text } from './Text'

interface AvatarProps {
  name: string
  /** The runner's place in the list, which picks the color. */
  index: number
  size?: number
}

/** Outside the component, where the compiler would keep the iterator and read on from it. */
function initialOf(name: string): string | undefined {
  const [initial] = splitGraphemes(name.trim().toUpperCase())
  return initial
}

/** A runner's initial on their color. Screen readers skip it, so show the name beside it. */
export function Avatar({ name, index, size = 40 }: AvatarProps): ReactNode {
  const { fill, text } = runnerSwatch(index, useScheme())
  return (
    <Disc aria-hidden size={size} style={{ backgroundColor: fill }}>
      <Text
        variant="button"
        allowFontScaling={false}
        style={{ color: text, fontSize: Math.max(11, size * 0.42), lineHeight: size * 0.7 }}
      >
        {initialOf(name)}
      </Text>
    </Disc>
  )
}
