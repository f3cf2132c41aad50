import type { LucideIcon } from 'lucide-react-native'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Flag from 'lucide-react-native/icons/flag'
import type { AlertKind } from '@/domain/alerts/types'

export const ALERT_ICONS: Record<AlertKind, LucideIcon> = { leave: BellRing, finish: Flag }
