import { once } from 'node:events';
import express from 'express';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createPartner } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

let modelServer;
let handleCompletion;

beforeAll(async () => {
  const app = express().post('/v1/chat/completions', express.json(), (request, response) =>
    handleCompletion(request, response),
  );
  modelServer = app.listen(0, '127.0.0.1');
  await once(modelServer, 'listening');
});

afterAll(() => modelServer.close().closeAllConnections());

const server = useTestServer({
  settings: () => ({
    LANGUAGE_MODEL_URL: `http://127.0.0.1:${modelServer.address().port}/v1/`,
    LANGUAGE_MODEL_NAME: 'local-model',
    LANGUAGE_MODEL_TIMEOUT_MS: '2000',
    LOG_LEVEL: 'silent',
  }),
});

function sendCompletion(response, message) {
  response.json({
    id: 'chatcmpl-1',
    object: 'chat.completion',
    model: 'local-model',
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', ...message } }],
  });
}

/** Replies with one numbered question for each example question of the prompt. */
function replyWithCopy(request, response, { choices = ['Yes', 'No'], title = 'Model title' } = {}) {
  const { example } = JSON.parse(request.body.messages[1].content);
  const questions = example.questions.map((_question, index) => ({
    text: `Model question ${index}`,
    choices,
  }));
  sendCompletion(response, { content: JSON.stringify({ title, body: 'Model body', questions }) });
}

async function requestDraft(format) {
  const { owner, brand } = await createPartner(server);
  return owner.post('/ai/draft', { brandId: brand.id, format, locale: 'fr' });
}

test('the title and body come from the model', async () => {
  handleCompletion = replyWithCopy;

  expect((await requestDraft('fortune')).body.draft).toMatchObject({
    title: 'Model title',
    body: 'Model body',
  });
});

test('survey questions and their choices come from the model', async () => {
  handleCompletion = replyWithCopy;

  const { questions } = (await requestDraft('survey')).body.draft.config;

  expect(questions[1]).toEqual({ kind: 'choice', text: 'Model question 1', choices: ['Yes', 'No'] });
});

test('a quiz keeps the true answers under the wording of the model', async () => {
  handleCompletion = replyWithCopy;

  const { questions } = (await requestDraft('quiz')).body.draft.config;

  expect(questions.map(({ choices, correctIndex }) => choices[correctIndex]).sort()).toEqual(['1', 'Café']);
});

test('the request names the model and constrains the reply with a JSON schema', async () => {
  let requestBody;
  handleCompletion = (request, response) => {
    requestBody = request.body;
    replyWithCopy(request, response);
  };

  await requestDraft('fortune');

  expect(requestBody).toMatchObject({
    model: 'local-model',
    response_format: {
      type: 'json_schema',
      json_schema: { schema: { required: ['title', 'body', 'questions'] } },
    },
  });
});

test.each([
  [
    'an error status',
    (_request, response) => response.status(503).json({ error: { code: 503, message: 'Loading model' } }),
  ],
  ['a timeout', () => undefined],
  [
    'a refusal in prose',
    (_request, response) => sendCompletion(response, { content: 'I cannot help with that.' }),
  ],
  [
    'a reply without content',
    (_request, response) => sendCompletion(response, { content: null, refusal: 'No.' }),
  ],
  ['an overlong title', (request, response) => replyWithCopy(request, response, { title: 'x'.repeat(81) })],
  ['duplicate choices', (request, response) => replyWithCopy(request, response, { choices: ['Yes', 'yes'] })],
])('%s is reported as draft_failed', async (_name, handler) => {
  handleCompletion = handler;

  expect((await requestDraft('survey')).body.code).toBe('draft_failed');
});
