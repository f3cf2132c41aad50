import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactNode } from 'react'
import { useAlertAccess } from '@/hooks/useAlertAccess'
import { PermissionButtons } from './PermissionButtons'
import { AlertPicture } from './pictures/AlertPicture'
import { WelcomePage, type WelcomeFlow } from './WelcomePage'

const WORDS = {
  askable: 'Turn on alerts',
  granted: 'Alerts are on.',
  denied: 'Notifications are blocked. You can allow them later.',
}

export function AlertsPage({ flow }: { flow: WelcomeFlow }): ReactNode {
  const access = useAlertAccess()
  const reach = access.worksWhenClosed
    ? 'They come with the app closed, even underground.'
    : 'In a browser, they come only while this page is open.'
  return (
    <WelcomePage
      flow={flow}
      picture={<AlertPicture />}
      title="Get a nudge when it's time&nbsp;to&nbsp;go"
      message="Notifications tell you when to leave, and when your runner should be finishing."
      points={[
        { icon: Smartphone, text: reach },
        { icon: BellOff, text: "Rather not? You'll see them in the app." },
      ]}
    >
      <PermissionButtons access={access} icon={Bell} words={WORDS} onDone={flow.next} />
    </WelcomePage>
  )
}
