import request from 'supertest';

/** Sends requests to `baseUrl`, as the holder of `token` if one is given. Each method returns a supertest request. */
export function createClient(baseUrl: string, token?: string) {
  const createMethod = (method) => (path: string, body?: object) => {
    const pendingRequest = request(baseUrl)[method](path).send(body);
    return token ? pendingRequest.auth(token, { type: 'bearer' }) : pendingRequest;
  };
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

/** Returns the body of a successful response, and fails with the problem otherwise. */
export async function readBody(pendingRequest) {
  const response = await pendingRequest;
  if (!response.ok)
    throw new Error(`Expected a 2xx response but received ${response.status}: ${response.text}`);
  return response.body;
}
