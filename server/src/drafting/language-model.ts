import axios from 'axios';
import { z } from 'zod';
import { ApiError } from '../http/api-error.js';

const MAX_REPLY_BYTES = 1024 * 1024;

export interface LanguageModel {
  /** The server's base URL, with or without `/v1`. */
  url: string;
  name: string | undefined;
  timeoutMs: number;
}

const ChatCompletionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()),
});

/** Requests a chat completion constrained to `schema`. A failure, timeout, refusal or invalid reply is `draft_failed`. */
export async function requestStructuredReply<Reply>(
  model: LanguageModel,
  prompt: { instructions: string; input: object },
  schema: z.ZodType<Reply>,
): Promise<Reply> {
  try {
    const { data } = await axios.post(
      `${model.url.replace(/\/v1$/, '')}/v1/chat/completions`,
      {
        model: model.name,
        messages: [
          { role: 'system', content: prompt.instructions },
          { role: 'user', content: JSON.stringify(prompt.input) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'campaign_copy', schema: z.toJSONSchema(schema) },
        },
      },
      { signal: AbortSignal.timeout(model.timeoutMs), maxContentLength: MAX_REPLY_BYTES },
    );
    return schema.parse(JSON.parse(ChatCompletionSchema.parse(data).choices[0].message.content));
  } catch (error) {
    const cause = axios.isAxiosError(error) ? error.code : 'a reply that does not match the schema';
    throw new ApiError('draft_failed', `The request to LANGUAGE_MODEL_URL failed with ${cause}.`);
  }
}
