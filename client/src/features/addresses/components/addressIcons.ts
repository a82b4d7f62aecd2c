import type { GeocodingResult, SavedAddress } from '@sameway/contracts';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building2 from 'lucide-react-native/icons/building-2';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import Star from 'lucide-react-native/icons/star';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

export const CATEGORY_ICONS: Record<GeocodingResult['category'], LucideIcon> = {
  address: MapPin,
  street: Signpost,
  district: Building2,
  station: TrainFront,
  airport: Plane,
  hospital: Hospital,
  food: Utensils,
  shop: ShoppingBag,
  hotel: BedDouble,
  education: GraduationCap,
  culture: Landmark,
  park: Trees,
  sport: Dumbbell,
  other: MapPin,
};

export const SAVED_ADDRESS_ICONS: Record<SavedAddress['kind'], LucideIcon> = {
  home: House,
  work: Briefcase,
  other: Star,
};
