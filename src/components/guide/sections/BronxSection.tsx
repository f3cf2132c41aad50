import type { ReactNode } from 'react'
import { BronxChangeMap } from '@/components/map'
import { BRONX_CHANGE } from '@/data/guide/bronx'
import { FactCard } from '../FactCard'
import { Topic } from '../Topic'

export function BronxSection(): ReactNode {
  return (
    <Topic title={BRONX_CHANGE.title}>
      <FactCard picture={<BronxChangeMap />} facts={BRONX_CHANGE.facts} />
    </Topic>
  )
}
