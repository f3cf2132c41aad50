import Ruler from 'lucide-react-native/icons/ruler'
import type { ReactNode } from 'react'
import { ChoiceGroup, GroupedCard, SectionLabel, type Choice } from '@/components/shared'
import type { Units } from '@/domain/records'
import { useSetting } from '@/hooks/useSetting'
import { ControlRow } from './ControlRow'

const UNITS: readonly Choice<Units>[] = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
]

export function UnitSection(): ReactNode {
  const [units, setUnits] = useSetting('units')
  return (
    <>
      <SectionLabel>Display</SectionLabel>
      <GroupedCard>
        <ControlRow icon={Ruler} title="Units" subtitle="For distances and paces.">
          <ChoiceGroup
            variant="segmented"
            label="Units"
            choices={UNITS}
            value={units}
            onChange={setUnits}
          />
        </ControlRow>
      </GroupedCard>
    </>
  )
}
