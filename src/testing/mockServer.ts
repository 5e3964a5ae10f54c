import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

/** Answers the app's HTTP requests. A request with no handler gets a 404. */
export const mockServer = new AxiosMockAdapter(axios);

afterEach(() => mockServer.reset());

export function buildErrorBody(code: string, field?: string) {
  return { error: { code, message: code, field } };
}

/** The JSON bodies of the requests that were sent to the path, oldest first. */
export function listRequestBodies(method: 'post' | 'put' | 'patch', url: string) {
  return mockServer.history[method].filter(request => request.url === url).map(request => JSON.parse(request.data));
}
