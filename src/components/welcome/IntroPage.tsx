import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Eye from 'lucide-react-native/icons/eye'
import TrainFront from 'lucide-react-native/icons/train-front'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { Button } from '@/components/shared'
import { spots } from '@/data/spots'
import { CurbPicture } from './pictures/CurbPicture'
import { WelcomePage, type WelcomeFlow } from './WelcomePage'

export function IntroPage({ flow }: { flow: WelcomeFlow }): ReactNode {
  return (
    <WelcomePage
      flow={flow}
      picture={<CurbPicture />}
      title="Get to the curb before your runner&nbsp;does"
      message={`See when they'll pass ${spots.length} spots along the New York City Marathon, from Bay Ridge to the finish.`}
      points={[
        {
          icon: TrainFront,
          text: 'Know the minute to leave, with the subway and the walk counted in.',
        },
        { icon: Eye, text: 'Tap when you see them, and the estimates follow their real pace.' },
        { icon: WifiOff, text: 'No signal needed, and no account.' },
      ]}
    >
      <Button label="Get started" trailingIcon={ArrowRight} onPress={flow.next} />
    </WelcomePage>
  )
}
