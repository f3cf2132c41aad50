import type { LucideIcon } from 'lucide-react-native'
import Accessibility from 'lucide-react-native/icons/accessibility'
import Armchair from 'lucide-react-native/icons/armchair'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import Baby from 'lucide-react-native/icons/baby'
import Backpack from 'lucide-react-native/icons/backpack'
import Ban from 'lucide-react-native/icons/ban'
import BatteryCharging from 'lucide-react-native/icons/battery-charging'
import Beer from 'lucide-react-native/icons/beer'
import BottleWine from 'lucide-react-native/icons/bottle-wine'
import BusFront from 'lucide-react-native/icons/bus-front'
import Construction from 'lucide-react-native/icons/construction'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Dog from 'lucide-react-native/icons/dog'
import Drone from 'lucide-react-native/icons/drone'
import Eye from 'lucide-react-native/icons/eye'
import Flag from 'lucide-react-native/icons/flag'
import Footprints from 'lucide-react-native/icons/footprints'
import Handbag from 'lucide-react-native/icons/handbag'
import Hash from 'lucide-react-native/icons/hash'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import Layers from 'lucide-react-native/icons/layers'
import LogOut from 'lucide-react-native/icons/log-out'
import Luggage from 'lucide-react-native/icons/luggage'
import MapPin from 'lucide-react-native/icons/map-pin'
import Medal from 'lucide-react-native/icons/medal'
import Milk from 'lucide-react-native/icons/milk'
import Moon from 'lucide-react-native/icons/moon'
import Shirt from 'lucide-react-native/icons/shirt'
import Signpost from 'lucide-react-native/icons/signpost'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Sparkles from 'lucide-react-native/icons/sparkles'
import SprayCan from 'lucide-react-native/icons/spray-can'
import Sword from 'lucide-react-native/icons/sword'
import Tent from 'lucide-react-native/icons/tent'
import Ticket from 'lucide-react-native/icons/ticket'
import Timer from 'lucide-react-native/icons/timer'
import Umbrella from 'lucide-react-native/icons/umbrella'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { SymbolName } from '@/data/guide/types'

export const SYMBOLS: Record<SymbolName, LucideIcon> = {
  accessibility: Accessibility,
  alcohol: Beer,
  backpack: Backpack,
  bag: Handbag,
  battery: BatteryCharging,
  bib: Hash,
  blanket: Layers,
  bottle: Milk,
  bus: BusFront,
  card: CreditCard,
  chair: Armchair,
  clock: Timer,
  closed: Ban,
  clothes: Shirt,
  cooler: Snowflake,
  drone: Drone,
  exit: LogOut,
  eye: Eye,
  fireworks: Sparkles,
  flag: Flag,
  glass: BottleWine,
  medal: Medal,
  meeting: HeartHandshake,
  night: Moon,
  noSignal: WifiOff,
  pet: Dog,
  phone: Smartphone,
  pin: MapPin,
  signs: Signpost,
  spray: SprayCan,
  stairs: ArrowUpDown,
  stroller: Baby,
  suitcase: Luggage,
  tent: Tent,
  ticket: Ticket,
  umbrella: Umbrella,
  walk: Footprints,
  weapon: Sword,
  works: Construction,
}
