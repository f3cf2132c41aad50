import type { LucideIcon } from 'lucide-react-native'
import Clock from 'lucide-react-native/icons/clock'
import Flag from 'lucide-react-native/icons/flag'
import ShieldCheck from 'lucide-react-native/icons/shield-check'

interface Statement {
  icon: LucideIcon
  title: string
  /** Shown in Settings, and again in About with `more` after it. */
  brief: string
  more: string
}

export const STATEMENTS: readonly Statement[] = [
  {
    icon: Flag,
    title: 'Independent',
    brief:
      'Cheerstop is independent, and not affiliated with the race organizer or the transit agency.',
    more: 'Neither New York Road Runners nor the MTA has endorsed or checked it.',
  },
  {
    icon: Clock,
    title: 'Estimates only',
    brief: 'All times are estimates.',
    more: 'Runners change pace, trains run late and streets close. The spots and walks come from maps, so on the day, follow the signs and the police.',
  },
  {
    icon: ShieldCheck,
    title: 'Private',
    brief: 'The app collects no data.',
    more: "There are no accounts, ads or analytics. Your runners, sightings and location stay on this device. Apple's or Google's map, where one is shown, and any site you open follow their own privacy policies.",
  },
]
