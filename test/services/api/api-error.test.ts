import { AxiosError, type AxiosResponse, CanceledError } from 'axios';
import { MissingCredentialsError, parseApiError } from '../../../src/services/api/api-error';

function buildResponseError(status: number, data: unknown) {
  const response = { status, data } as AxiosResponse;
  return new AxiosError('Request failed', undefined, undefined, undefined, response);
}

describe('parseApiError', () => {
  it.each([
    ['offline', 'a network failure', new AxiosError('Network Error', AxiosError.ERR_NETWORK)],
    ['offline', 'a timeout', new AxiosError('timeout exceeded', AxiosError.ECONNABORTED)],
    ['offline', 'status 500', buildResponseError(500, { code: 'server_error' })],
    ['offline', 'status 502 with HTML', buildResponseError(502, '<html></html>')],
    ['trial_ended', 'a refusal with that code', buildResponseError(402, { code: 'trial_ended' })],
    ['unexpected', 'status 401 with HTML', buildResponseError(401, '<html></html>')],
    ['unexpected', 'status 403 without a body', buildResponseError(403, null)],
    ['unexpected', 'an aborted request', new CanceledError()],
    ['unexpected', 'an error outside axios', new Error('Keychain locked.')],
    ['invalid_sign_in_code', 'missing credentials', new MissingCredentialsError()],
  ])('returns %s for %s', (code, _, error) => {
    expect(parseApiError(error)).toEqual({ code });
  });

  it('keeps only the code of an error response', () => {
    const data = { code: 'duplicate_member', detail: 'taxCode is in use.', memberId: 'member-1' };

    const error = parseApiError(buildResponseError(409, data));

    expect(error).toEqual({ code: 'duplicate_member' });
  });
});
