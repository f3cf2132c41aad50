import Ruler from 'lucide-react-native/icons/ruler'
import type { ReactNode } from 'react'
import { ChoiceGroup, GroupedCard, SectionLabel, type Choice } from '@/components/shared'
import type { Units } from '@/domain/records'
import { useSettings } from '@/hooks/useSettings'
import { ControlRow } from './ControlRow'

const UNITS: readonly Choice<Units>[] = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
]

export function UnitSection(): ReactNode {
  const [settings, change] = useSettings()
  return (
    <>
      <SectionLabel>Display</SectionLabel>
      <GroupedCard>
        <ControlRow icon={Ruler} title="Units" subtitle="For distances and paces.">
          <ChoiceGroup
            variant="segmented"
            label="Units"
            choices={UNITS}
            value={settings.units}
            onChange={(units) => change({ units })}
          />
        </ControlRow>
      </GroupedCard>
    </>
  )
}
