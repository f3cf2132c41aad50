import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { useLocationAccess } from '@/hooks/useLocation'
import { PermissionButtons } from './PermissionButtons'
import { TripPicture } from './pictures/TripPicture'
import { WelcomePage, type WelcomeFlow } from './WelcomePage'

const WORDS = {
  askable: 'Use my location',
  granted: 'Location is on.',
  denied: 'Location is blocked. You can allow it later.',
}

export function LocationPage({ flow }: { flow: WelcomeFlow }): ReactNode {
  const access = useLocationAccess()
  return (
    <WelcomePage
      flow={flow}
      picture={<TripPicture />}
      title="Time each trip from where you stand"
      message="With your location, Cheerstop finds the nearest station and updates your leave time as you move."
      points={[
        { icon: ShieldCheck, text: 'Used only while the app is open, and kept on this device.' },
        { icon: MapPin, text: 'Rather not? Pick a starting station.' },
      ]}
    >
      <PermissionButtons access={access} icon={LocateFixed} words={WORDS} onDone={flow.next} />
    </WelcomePage>
  )
}
