import { pageQuery } from '../../../../contract/fields';
import { newReportBody } from '../../../../contract/reports';
import { REPORT_LIMITS } from '../../../../contract/reports-limits';
import { route, type Route } from '../../shared/http/route';
import { DAY_SECONDS, type RateRule } from '../../shared/rate-limits';
import { fileReport, listMetMembers } from './reports.service';

const NEW_REPORTS: RateRule = {
  name: 'reports',
  most: REPORT_LIMITS.perDay,
  seconds: DAY_SECONDS,
  message: `You can send ${REPORT_LIMITS.perDay} reports a day. If there is more, please write to support.`,
};

export const reportRoutes: Route[] = [
  route('POST /reports', { access: 'member', body: newReportBody, rate: NEW_REPORTS }, ({ ctx, viewer, body }) =>
    fileReport(ctx, viewer.id, body),
  ),
  route('GET /me/met', { access: 'active', query: pageQuery }, ({ ctx, viewer, query }) =>
    listMetMembers(ctx, viewer.id, query.cursor),
  ),
];
