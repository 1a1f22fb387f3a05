import type { LucideIcon } from 'lucide-react-native';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Carrot from 'lucide-react-native/icons/carrot';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Gift from 'lucide-react-native/icons/gift';
import Soup from 'lucide-react-native/icons/soup';
import Store from 'lucide-react-native/icons/store';
import type { LocationCategory } from '../shared/contract/locations';
import type { ContentsCategory } from '../shared/contract/offers';
import type { Tone } from '../theme/tones';

export type Category = ContentsCategory | LocationCategory;

export const CATEGORY_APPEARANCE: Record<Category, { icon: LucideIcon; tone: Tone }> = {
  bakery: { icon: Croissant, tone: 'warning' },
  desserts: { icon: CakeSlice, tone: 'danger' },
  meals: { icon: Soup, tone: 'success' },
  groceries: { icon: Carrot, tone: 'info' },
  mixed: { icon: Gift, tone: 'accent' },
  cafe: { icon: Coffee, tone: 'accent' },
  store: { icon: Store, tone: 'success' },
};
