import { AppError } from '@store-staff/core/errors';
import axios from 'axios';
import { noteServerSilent } from './connection';
import { isSafeServer, plainHttpRefused } from './serverAddress';

const STATUSES_WITHOUT_BODY = [202, 204];
const sendRequest = axios.getAdapter(axios.defaults.adapter);

export const apiUrl = (serverUrl) => `${serverUrl}/api/v1`;

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

// A refusal is JSON even where the caller asked for bytes.
const textOf = (data) => (typeof data === 'string' ? data : new Response(data).text());

const isApiError = (body) => typeof body?.code === 'string' && typeof body.message === 'string';

const isApiSuccess = ({ status, headers, data }, { responseType }) => {
  if (STATUSES_WITHOUT_BODY.includes(status)) return true;
  return responseType && responseType !== 'json'
    ? !String(headers['content-type']).includes('html')
    : parseJson(data) !== null;
};

const noConnection = (config) => {
  noteServerSilent(() =>
    axios.get('/health', { baseURL: config.baseURL, timeout: config.timeout, adapter: transport }),
  );
  return new AppError('no_connection');
};

/**
 * An axios adapter that lets through only the API's own answers. Anything else (a timeout, a cut-off reply,
 * a Wi-Fi sign-in page, a proxy's error page) says nothing about what the server did: it is `no_connection`.
 */
export const transport = async (config) => {
  if (!isSafeServer(config.baseURL)) throw new AppError('no_connection', { message: plainHttpRefused });
  const response = await sendRequest({ ...config, validateStatus: null }).catch((error) => {
    throw axios.isCancel(error) ? error : noConnection(config);
  });
  const succeeded = response.status >= 200 && response.status < 300;
  const refusal = succeeded ? null : parseJson(await textOf(response.data));
  if (!(succeeded ? isApiSuccess(response, config) : isApiError(refusal))) throw noConnection(config);
  if (succeeded) return response;
  const { code, ...details } = refusal;
  throw new AppError(code, { ...details, status: response.status });
};
