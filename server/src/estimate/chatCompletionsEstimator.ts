import { z } from 'zod';
import { ApiError } from '../http/errors.js';
import { formatIssues } from '../http/validation.js';
import { buildCompletionRequest } from './completionRequest.js';
import type { MealEstimator } from './mealEstimator.js';
import { type MealEstimate, mealEstimateSchema } from './schemas.js';

/** Shorter than the app's 30 s, so that the app receives the 504. */
const DEFAULT_TIMEOUT_MS = 25_000;

export interface ChatCompletionsOptions {
  baseUrl: string;
  model?: string;
  apiKey?: string;
  timeoutMs?: number;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** The SyntaxError is dropped because its message quotes the text, which describes a meal. */
function parseUpstreamJson<Output>(schema: z.ZodType<Output>, json: string, name: string): Output {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    throw new ApiError('estimator_failed', `The estimator's ${name} is not JSON`);
  }
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ApiError(
      'estimator_failed',
      `The estimator's ${name} is invalid: ${formatIssues(result.error, name)}`,
    );
  }
  return result.data;
}

function parseCompletion(json: string): MealEstimate {
  const [choice] = parseUpstreamJson(completionSchema, json, 'response').choices;
  if (choice.finish_reason === 'length') {
    throw new ApiError('estimator_failed', "The estimator's content was truncated at max_tokens");
  }
  return parseUpstreamJson(mealEstimateSchema, choice.message.content, 'content');
}

/** A client for the `/chat/completions` route that Ollama, llama.cpp and vLLM share. */
export function createChatCompletionsEstimator(options: ChatCompletionsOptions): MealEstimator {
  const { baseUrl, model, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const url = `${baseUrl.replace(/\/+$/, '')}/chat/completions`;
  const headers = {
    'Content-Type': 'application/json',
    ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
  };

  async function postCompletion(body: string, clientSignal: AbortSignal) {
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = AbortSignal.any([clientSignal, timeoutSignal]);
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body,
        signal,
        redirect: 'error',
      });
      return { status: response.status, json: await response.text() };
    } catch (error) {
      throw timeoutSignal.aborted
        ? new ApiError('estimator_timeout', `The estimator did not answer within ${timeoutMs} ms`)
        : new ApiError('estimator_failed', 'The request to the estimator failed', { cause: error });
    }
  }

  return {
    async estimateMeal(request, signal) {
      const body = JSON.stringify(buildCompletionRequest(request, model));
      const { status, json } = await postCompletion(body, signal);
      if (status !== 200) {
        // Never forwarded: on a 401 the app would sign out, and on a 402 open the paywall.
        throw new ApiError('estimator_failed', `The estimator answered with status ${status}`);
      }
      return parseCompletion(json);
    },
  };
}
