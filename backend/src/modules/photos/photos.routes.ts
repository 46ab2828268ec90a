import { photoFetchQuery, photoOrderBody, photoUploadFields } from '../../../../contract/photos';
import { route, type Route } from '../../shared/http/route';
import { HOUR_SECONDS, type RateRule } from '../../shared/rate-limits';
import { addPhoto, readPhoto, removeOwnPhoto, reorderOwnPhotos } from './photos.service';

const UPLOADS: RateRule = {
  name: 'uploads',
  most: 60,
  seconds: HOUR_SECONDS,
  message: 'Too many photos at once. Try again in an hour.',
};

export const photoRoutes: Route[] = [
  route(
    'POST /photos',
    { access: 'active', upload: true, body: photoUploadFields, rate: UPLOADS },
    async ({ ctx, viewer, file, body }) => addPhoto(ctx, viewer.id, await ctx.images.readPhoto(file), body.purpose),
  ),

  route(
    'GET /photos/:id',
    { access: 'active', query: photoFetchQuery },
    async ({ ctx, viewer, params, query, res }) => {
      const bytes = await readPhoto(ctx, viewer, params.id, query.size);
      // A photo never changes, but who may see it does: a cache keeps the bytes and asks each time.
      res
        .set({ 'Cache-Control': 'private, no-cache', ETag: `"${params.id}"` })
        .type('jpeg')
        .send(bytes);
    },
  ),

  route('DELETE /photos/:id', { access: 'active' }, ({ ctx, viewer, params }) =>
    removeOwnPhoto(ctx, viewer, params.id),
  ),

  route('PUT /me/photo-order', { access: 'active', body: photoOrderBody }, ({ ctx, viewer, body }) =>
    reorderOwnPhotos(ctx, viewer, body.ids),
  ),
];
