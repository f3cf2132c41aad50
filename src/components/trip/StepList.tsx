import type { LucideIcon } from 'lucide-react-native'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Footprints from 'lucide-react-native/icons/footprints'
import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import MapPin from 'lucide-react-native/icons/map-pin'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider, Icon, LineBadge, ListRow } from '@/components/shared'
import type { Step } from '@/domain/directions/steps'

const ICONS: Record<Exclude<Step['kind'], 'ride'>, LucideIcon> = {
  walk: Footprints,
  enter: LogIn,
  change: ArrowLeftRight,
  exit: LogOut,
  screening: ShieldCheck,
  stand: MapPin,
}

/** Steps as divided rows. Its parent gives the card and the side padding. */
export function StepList({ steps }: { steps: readonly Step[] }): ReactNode {
  return (
    <View role="list" aria-label="Steps">
      {steps.map((step, index) => (
        <View key={index} role="listitem">
          {index > 0 && <Divider />}
          <ListRow title={step.title} subtitle={step.detail} leading={<StepMark step={step} />} />
        </View>
      ))}
    </View>
  )
}

function StepMark({ step }: { step: Step }): ReactNode {
  return (
    <View aria-hidden style={styles.mark}>
      {step.kind === 'ride' ? (
        step.routes.map((route) => <LineBadge key={route} line={route} />)
      ) : (
        <Icon icon={ICONS[step.kind]} tone={step.kind === 'stand' ? 'accent' : 'text'} size={20} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ mark: { minWidth: 24, alignItems: 'center', gap: 2 } })
