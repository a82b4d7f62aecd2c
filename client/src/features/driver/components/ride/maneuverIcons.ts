import type { Maneuver } from '@sameway/contracts';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Merge from 'lucide-react-native/icons/merge';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import Ship from 'lucide-react-native/icons/ship';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const MANEUVER_ICONS: Record<Maneuver['type'], LucideIcon> = {
  depart: ArrowUp,
  straight: ArrowUp,
  slight_left: ArrowUpLeft,
  left: CornerUpLeft,
  sharp_left: ArrowDownLeft,
  slight_right: ArrowUpRight,
  right: CornerUpRight,
  sharp_right: ArrowDownRight,
  u_turn: Undo2,
  merge: Merge,
  roundabout: RefreshCcw,
  ferry: Ship,
  arrive: MapPin,
};
