import { CATEGORIES, INTERESTS, labelOf, PROMPTS, REPORT_REASONS, type Catalog } from '../../../../contract/catalog';
import { route, type Route } from '../../shared/http/route';

const CATALOG: Catalog = {
  categories: CATEGORIES.map((id) => ({ id, label: labelOf(id) })),
  interests: INTERESTS.map((id) => ({ id, label: labelOf(id) })),
  prompts: [...PROMPTS],
  report_reasons: REPORT_REASONS.map(({ id, label }) => ({ id, label })),
};

export const catalogRoutes: Route[] = [route('GET /catalog', { access: 'anyone' }, () => CATALOG)];
