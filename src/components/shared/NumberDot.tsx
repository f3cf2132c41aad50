import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { Disc, SHAPED_TEXT_SCALE } from './Disc'
import { Icon } from './Icon'
import { useSurface } from './surfaces'
import { Text } from './Text'

interface NumberDotProps {
  number: number | string
  variant?: 'outline' | 'ink' | 'check'
}

/** The number of a spot or a wave in a circle, or a check mark once it is done. */
export function NumberDot({ number, variant = 'outline' }: NumberDotProps): ReactNode {
  const { fill, tone } = useSurface(variant === 'check' ? 'accent' : variant)
  return (
    <Disc size={28} style={fill}>
      {variant === 'check' ? (
        <Icon icon={Check} tone={tone} size={15} />
      ) : (
        <Text
          variant="small"
          tone={variant === 'outline' ? 'quiet' : tone}
          maxFontSizeMultiplier={SHAPED_TEXT_SCALE}
        >
          {number}
        </Text>
      )}
    </Disc>
  )
}
