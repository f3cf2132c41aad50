import type { ReactNode } from 'react'
import { Column, NumberDot, Row, Text } from '@/components/shared'
import { BIB_PARTS } from '@/data/guide/bib'
import { BibPicture, type BibDetails } from './drawings/BibPicture'

/** A labeled bib and its key, with whatever is known of the runner's own filled in. */
export function BibDrawing(details: BibDetails): ReactNode {
  return (
    <Column gap="lg">
      <BibPicture {...details} />
      <Column gap="md">
        {BIB_PARTS.map(({ id, title, text }, index) => (
          <Row key={id} accessible gap="md">
            <NumberDot number={index + 1} variant="ink" />
            <Column grow>
              <Text variant="strong">{title}</Text>
              <Text variant="caption" tone="quiet">
                {text}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Column>
  )
}
