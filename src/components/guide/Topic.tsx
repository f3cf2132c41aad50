import type { ReactNode } from 'react'
import { Badge, Column, Row, Text } from '@/components/shared'
import { useNextRace } from '@/hooks/useNextRace'

interface TopicProps {
  title: string
  /** The race that the topic's figures were published for, as in "2026 times". */
  edition?: { year: number; of: string }
  children: ReactNode
}

/** A heading and its cards. Figures from before the next race are flagged. */
export function Topic({ title, edition, children }: TopicProps): ReactNode {
  const { raceYear } = useNextRace()
  return (
    <Column gap="md">
      <Row wrap gap="sm" justify="between">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {edition && (
          <Badge
            label={`${edition.year} ${edition.of}`}
            variant={edition.year === raceYear ? 'tint' : 'warning'}
          />
        )}
      </Row>
      {children}
    </Column>
  )
}
