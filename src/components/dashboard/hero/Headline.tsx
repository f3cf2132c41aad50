import type { ReactNode } from 'react'
import { useWindowDimensions, View, type TextStyle } from 'react-native'
import { Column, CountdownRing, Row, Text } from '@/components/shared'
import { typeScale } from '@/constants/typeScale'
import type { ClockParts } from '@/domain/format'
import type { HeadlineWords } from './headlineWords'
import { OwnLine } from './OwnLine'

/** The width that the page's and the card's margins take, and that the ring takes. */
const TAKEN = { margins: 66, ring: 90 }
/** Widths in the hero type, as shares of its size. */
const EMS = { character: 0.57, period: 0.75 }

/** The hero type, made smaller when that keeps the figure on one line. */
function fittedType(
  { time, period }: ClockParts,
  room: number,
): Record<keyof ClockParts, TextStyle> {
  const { fontSize, lineHeight, letterSpacing } = typeScale.hero
  const ems = time.length * EMS.character + (period ? EMS.period : 0)
  const scale = Math.min(1, room / (ems * fontSize))
  const line = { lineHeight: lineHeight * scale }
  return {
    time: { ...line, fontSize: fontSize * scale, letterSpacing: letterSpacing * scale },
    period: { ...line, fontSize: fontSize * scale * 0.38 },
  }
}

/** The card's answer, in its largest type. */
export function Headline({
  lead,
  figure,
  note,
  sentence,
  countdown,
  warning,
  children,
}: HeadlineWords & { children: ReactNode }): ReactNode {
  const { width } = useWindowDimensions()
  const type = fittedType(figure, width - TAKEN.margins - (countdown ? TAKEN.ring : 0))
  const tone = warning ? 'warning' : 'accent'
  return (
    <Row gap="sm">
      <Column grow gap="xs">
        <View accessible role="heading" aria-label={sentence}>
          <Text variant="strong" tone={tone}>
            {lead}
            <OwnLine>
              <Text variant="hero" allowFontScaling={false} style={type.time}>
                {figure.time}
              </Text>
              <Text variant="button" allowFontScaling={false} style={type.period}>
                {figure.period && ` ${figure.period}`}
              </Text>
            </OwnLine>
          </Text>
          {!!note && <Text variant="caption">{note}</Text>}
        </View>
        {children}
      </Column>
      {countdown && (
        <View aria-hidden>
          <CountdownRing {...countdown} tone={tone} />
        </View>
      )}
    </Row>
  )
}
