import { defineRoute } from '../http/route.js';
import { finishPlay } from './finish-play.js';
import { describePlay, getPlayRow } from './play-state.js';
import { finishPreview, startPreview } from './preview.js';
import {
  FinishRequestSchema,
  PlayOutcomeSchema,
  PlaySchema,
  PreviewFinishRequestSchema,
  PreviewOutcomeSchema,
  PreviewSchema,
} from './schemas.js';
import { startPlay } from './start-play.js';

export const playRoutes = [
  defineRoute({
    method: 'post',
    path: '/campaigns/:campaignId/plays',
    summary: 'Start a play, or resume the open one',
    access: 'user',
    response: PlaySchema,
    handle: ({ context, params, user, now }) => startPlay(context, params.campaignId, user, now),
  }),
  defineRoute({
    method: 'get',
    path: '/plays/:playId',
    summary: 'Get a play of the caller with its stored result',
    access: 'user',
    response: PlaySchema,
    handle: async ({ context: { pool }, params, user, now }) =>
      describePlay(pool, await getPlayRow(pool, params.playId, user.id), now),
  }),
  defineRoute({
    method: 'post',
    path: '/plays/:playId/finish',
    summary: 'Submit the answers and get the result; a repeated request returns the stored result',
    access: 'user',
    body: FinishRequestSchema,
    response: PlayOutcomeSchema,
    handle: ({ context, params, user, body, now }) =>
      finishPlay(context, { playId: params.playId, user, answers: body.answers }, now),
  }),
  defineRoute({
    method: 'post',
    path: '/campaigns/:campaignId/previews',
    summary: 'Deal a trial play that stores nothing; a draft must pass the publishing rules',
    access: 'campaignOwner',
    response: PreviewSchema,
    handle: ({ context, params, user, now }) => startPreview(context, params.campaignId, user, now),
  }),
  defineRoute({
    method: 'post',
    path: '/campaigns/:campaignId/previews/finish',
    summary: 'Judge a trial play by the same condition and odds, issuing nothing',
    access: 'campaignOwner',
    body: PreviewFinishRequestSchema,
    response: PreviewOutcomeSchema,
    handle: ({ context, params, body, now }) => finishPreview(context, params.campaignId, body, now),
  }),
];
