import { createQueryValidator } from '../../middleware/inputValidators.js';
import { searchPackages } from '../../services/search/packageSearch.js';
import { buildHomePage } from '../../views/pages/search/homePage.js';
import { handleForm, readQuery } from '../forms.js';
import { sendPage } from '../responses.js';

// A multiple of every number of columns.
const PAGE_SIZE = 12;

const validateSearch = createQueryValidator('searchPackages');

function readFilters(req) {
  const { q, category, date, party_size } = readQuery(req);
  return { q, category, date, party_size };
}

export function addHomePage(router, context) {
  function showPage(req, res, results) {
    sendPage(res, 'search/home', buildHomePage(context.config, readFilters(req), results));
  }

  async function showResults(req, res) {
    const { cursor } = readQuery(req);
    const query = validateSearch({ ...readFilters(req), cursor, limit: PAGE_SIZE });
    showPage(req, res, await searchPackages(context, req.user, query));
  }

  router.get('/', handleForm(showResults, showPage));
}
