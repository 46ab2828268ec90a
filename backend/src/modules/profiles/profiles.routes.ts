import { profileBody, signSuggestionBody } from '../../../../contract/profiles';
import { route, type Route } from '../../shared/http/route';
import { saveOwnProfile, showMemberProfile, showOwnProfile, suggestSignsFor } from './profiles.service';

export const profileRoutes: Route[] = [
  route('GET /me', { access: 'account' }, ({ ctx, viewer }) => showOwnProfile(ctx, viewer)),
  route('PUT /me/profile', { access: 'active', body: profileBody }, ({ ctx, viewer, body }) =>
    saveOwnProfile(ctx, viewer, body),
  ),
  route('POST /signs/suggest', { access: 'anyone', body: signSuggestionBody }, ({ ctx, body }) =>
    suggestSignsFor(ctx, body),
  ),
  route('GET /users/:id', { access: 'active' }, ({ ctx, viewer, params }) => showMemberProfile(ctx, viewer, params.id)),
];
