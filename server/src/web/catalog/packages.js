import { readIdParameter } from '../../middleware/inputValidators.js';
import { getPackageDetail, listDetailSlots } from '../../services/catalog/packageDetail.js';
import { listAlternatives } from '../../services/search/packageCards.js';
import { buildMonthPicker } from '../../views/pages/packages/monthPicker.js';
import { buildPackagePage } from '../../views/pages/packages/packagePage.js';
import { sendPage } from '../responses.js';
import { readPartySize, readPickerChoice } from './monthPicker.js';

/** The trips of endorsed guides on the picker's day, when that day has no room for the party. */
async function listDayAlternatives(context, req, picker, partySize = 1) {
  const isFull =
    picker.slots.length > 0 && picker.slots.every((slot) => slot.seats_available < partySize);
  if (!isFull) return [];
  const query = { date: picker.selectedDate, party_size: partySize };
  return (await listAlternatives(context, req.user, req.params.id, query)).items;
}

export function addPackagePage(router, context) {
  router.get('/p/:id', async (req, res) => {
    const tripPackage = await getPackageDetail(context, req.user, readIdParameter(req));
    const partySize = readPartySize(req);
    const firstDate = tripPackage.next_slot?.local_date ?? tripPackage.today;
    const choice = readPickerChoice(req, tripPackage.today, firstDate);
    const slots = await listDetailSlots(context, tripPackage, choice.range);
    const picker = buildMonthPicker({ ...choice, slots });
    const alternatives = await listDayAlternatives(context, req, picker, partySize);
    const page = buildPackagePage(tripPackage, picker, partySize);
    sendPage(res, 'packages/package', { ...page, partySize, alternatives });
  });
}
