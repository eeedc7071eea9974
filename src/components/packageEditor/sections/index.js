import Backpack from 'lucide-react-native/icons/backpack';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import Tag from 'lucide-react-native/icons/tag';

import {
  summarizeBookingTerms,
  summarizeDetails,
  summarizeGoodToKnow,
  summarizeMeetingPoint,
  summarizePrices,
  summarizeSchedule,
} from '../../../lib/catalog/packageSummaries';
import { summarizeQuestions } from '../../../lib/waivers/questionForm';
import BookingFields from './BookingFields';
import DetailsFields from './DetailsFields';
import GoodToKnowFields from './GoodToKnowFields';
import MeetingPointFields from './MeetingPointFields';
import PriceFields from './PriceFields';
import ScheduleFields from './ScheduleFields';
import WaiverFields from './WaiverFields';

/**
 * The pages of the Package Editor. A field's value is declared in lib/catalog/packageForm.js, and
 * its rule in packageValidation.js.
 *
 * @typedef {object} PackageSection
 * @property {string} name The page's route, and the key of its title in `editor.sections`.
 * @property {'cover' | 'main' | 'optional'} group Its card on the overview.
 * @property {import('react').ComponentType} [icon]
 * @property {import('react').ComponentType} Fields Receives `form`, `tripPackage`, `profile`,
 *   `currencyCodes` and `photoGridProps`.
 * @property {string[]} fieldNames The form fields on the page.
 * @property {(values: object, context: object) => string} summarize The overview's line.
 *
 * @type {PackageSection[]}
 */
export const PACKAGE_SECTIONS = [
  {
    name: 'details',
    group: 'cover',
    Fields: DetailsFields,
    fieldNames: ['title', 'category', 'duration_min', 'capacity', 'description', 'keywords'],
    summarize: summarizeDetails,
  },
  {
    name: 'prices',
    group: 'main',
    icon: Tag,
    Fields: PriceFields,
    fieldNames: [
      'price',
      'pricing_unit',
      'currency',
      'price_name',
      'guest_prices',
      'included_guest_count',
      'extra_guest_price',
      'extras',
    ],
    summarize: summarizePrices,
  },
  {
    name: 'schedule',
    group: 'main',
    icon: CalendarDays,
    Fields: ScheduleFields,
    fieldNames: ['schedule', 'booking_window_days', 'min_lead_time_min', 'buffer_min'],
    summarize: summarizeSchedule,
  },
  {
    name: 'booking',
    group: 'main',
    icon: ShieldCheck,
    Fields: BookingFields,
    fieldNames: ['booking_mode', 'deposit_percent', 'cancellation_cutoff_hours', 'min_guest_count'],
    summarize: summarizeBookingTerms,
  },
  {
    name: 'meetingPoint',
    group: 'main',
    icon: MapPin,
    Fields: MeetingPointFields,
    fieldNames: ['meeting_point_name', 'pin', 'meeting_point_directions'],
    summarize: summarizeMeetingPoint,
  },
  {
    name: 'goodToKnow',
    group: 'optional',
    icon: Backpack,
    Fields: GoodToKnowFields,
    fieldNames: ['equipment_notes', 'min_age', 'difficulty', 'languages'],
    summarize: summarizeGoodToKnow,
  },
  {
    name: 'waivers',
    group: 'optional',
    icon: Signature,
    Fields: WaiverFields,
    fieldNames: ['questions', 'waiver_text'],
    summarize: summarizeQuestions,
  },
];

export function findFieldSection(fieldName) {
  return PACKAGE_SECTIONS.find((section) => section.fieldNames.includes(fieldName));
}
