import Bike from 'lucide-react-native/icons/bike';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Compass from 'lucide-react-native/icons/compass';
import Fish from 'lucide-react-native/icons/fish';
import Kayak from 'lucide-react-native/icons/kayak';
import Landmark from 'lucide-react-native/icons/landmark';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Utensils from 'lucide-react-native/icons/utensils';

import { i18n } from '../../locales/i18n';

const ARTWORK_BY_CATEGORY = {
  fishing: { icon: Fish, cover: require('../../../assets/covers/fishing.webp') },
  hiking: { icon: Mountain, cover: require('../../../assets/covers/hiking.webp') },
  paddling: { icon: Kayak, cover: require('../../../assets/covers/paddling.webp') },
  climbing: { icon: MountainSnow, cover: require('../../../assets/covers/climbing.webp') },
  snow: { icon: Snowflake, cover: require('../../../assets/covers/snow.webp') },
  ocean: { icon: Sailboat, cover: require('../../../assets/covers/ocean.webp') },
  cycling: { icon: Bike, cover: require('../../../assets/covers/cycling.webp') },
  wildlife: { icon: Binoculars, cover: require('../../../assets/covers/wildlife.webp') },
  city: { icon: Landmark, cover: require('../../../assets/covers/city.webp') },
  food: { icon: Utensils, cover: require('../../../assets/covers/food.webp') },
  other: { icon: Compass, cover: require('../../../assets/covers/other.webp') },
};

/** The package categories, in display order. */
const CATEGORIES = Object.keys(ARTWORK_BY_CATEGORY);

// A newer server may send a category that this version of the app does not have.
function resolveCategory(category) {
  return CATEGORIES.includes(category) ? category : 'other';
}

export function getCategoryLabel(category) {
  return i18n.t(`categories.${resolveCategory(category)}`);
}

/** Returns the bundled image source of `category`. */
export function getCategoryCover(category) {
  return ARTWORK_BY_CATEGORY[resolveCategory(category)].cover;
}

/** Returns `{ value, label, icon }` for each category, for chips and SelectField. */
export function listCategoryOptions() {
  return CATEGORIES.map((value) => ({
    value,
    label: getCategoryLabel(value),
    icon: ARTWORK_BY_CATEGORY[value].icon,
  }));
}
