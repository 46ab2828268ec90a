import { newBlockBody } from '../../../../contract/blocks';
import { pageQuery } from '../../../../contract/fields';
import { route, type Route } from '../../shared/http/route';
import { DAY_SECONDS, type RateRule } from '../../shared/rate-limits';
import { addBlock, liftBlock, listBlocks } from './blocks.service';
import { blockCommunity } from './community-blocks.service';
import { listOverlaps } from './overlaps.service';
import { readViewStamp } from './view-stamps.service';

const NEW_BLOCKS: RateRule = {
  name: 'blocks',
  most: 500,
  seconds: DAY_SECONDS,
  message: 'You can block 500 times a day. Try again tomorrow.',
};

export const blockRoutes: Route[] = [
  route('GET /blocks', { access: 'active', query: pageQuery }, ({ ctx, viewer, query }) =>
    listBlocks(ctx, viewer.id, query.cursor),
  ),
  route('POST /blocks', { access: 'active', body: newBlockBody, rate: NEW_BLOCKS }, ({ ctx, viewer, body }) =>
    body.user_id ? addBlock(ctx, viewer.id, body.user_id) : blockCommunity(ctx, viewer.id, body.community_id!),
  ),
  route('DELETE /blocks/:user_id', { access: 'active' }, ({ ctx, viewer, params }) =>
    liftBlock(ctx, viewer.id, params.user_id),
  ),
  route('GET /blocks/overlaps', { access: 'active' }, ({ ctx, viewer }) => listOverlaps(ctx, viewer.id)),
  route('GET /me/view-stamp', { access: 'active' }, ({ ctx, viewer }) => readViewStamp(ctx, viewer.id)),
];
