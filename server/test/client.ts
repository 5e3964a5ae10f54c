import axios from 'axios';
import { serverUrl } from './testServer';

/** An HTTP client that resolves for every status. */
export function createClient(token?: string, baseURL = serverUrl) {
  return axios.create({
    baseURL,
    proxy: false,
    validateStatus: () => true,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
}

export const anonymous = createClient();

/** Returns the body of an arranging request, and fails the test at once if the server refused it. */
export async function getBody(request) {
  const { status, data, config } = await request;
  if (status >= 400) {
    throw new Error(`${config.method} ${config.url} answered ${status}: ${JSON.stringify(data)}`);
  }
  return data;
}

/** Sends count requests at once. */
export function repeatRequest(count: number, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}
