import type { ReactNode } from 'react'
import { Guide } from '@/components/guide/Guide'
import { Screen } from '@/components/shared'
import { useParams } from '@/navigation/routes'

export function RaceInfoScreen(): ReactNode {
  return (
    <Screen scroll={false}>
      <Guide link={useParams<'RaceInfo'>()} />
    </Screen>
  )
}
