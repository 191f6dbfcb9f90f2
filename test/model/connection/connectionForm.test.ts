import {
  createConnectionFormSchema,
  getInitialFormValues,
} from '@/model/connection/connectionForm';

const SAVED_HEADER = { name: 'X-Key', value: 'saved-value' };
const SAVED_CONNECTION = {
  baseUrl: 'https://10.0.0.1:8443/api',
  label: 'Home server',
  credentials: { token: 'saved-token', extraHeaders: [SAVED_HEADER] },
};

function parseForm(fields, saved = null) {
  const values = { url: 'example.com', token: 'abc', label: '', extraHeaders: [], ...fields };
  return createConnectionFormSchema(saved).safeParse(values);
}

function getFirstError(fields, saved = null) {
  const issue = parseForm(fields, saved).error?.issues[0];
  return issue && `${issue.path.join('.')}: ${issue.message}`;
}

describe('token', () => {
  test.each([' abc\n', '\u200Babc', 'Bearer abc', ' bearer  abc', 'Authorization: Bearer abc'])(
    '%j is read as "abc"',
    (token) => {
      expect(parseForm({ token }).data.credentials.token).toBe('abc');
    },
  );

  test.each(['Bearer123', 'a+b/c==', 'two words'])('%j is unchanged', (token) => {
    expect(parseForm({ token }).data.credentials.token).toBe(token);
  });

  test.each([
    ['Bearer ', /^token: Enter/],
    ['abc\ndef', /^token: .*line break/],
    ['abc…', /^token: .*character that cannot be sent/],
    ['“abc”', /^token: .*character that cannot be sent/],
  ])('%j is refused with a message that matches %s', (token, expectedError) => {
    expect(getFirstError({ token })).toMatch(expectedError);
  });
});

describe('label', () => {
  test('defaults to the host name', () => {
    expect(parseForm({ url: 'example.com:8443/api', label: ' ' }).data.label).toBe('example.com');
  });

  test('has at most 40 characters', () => {
    expect(getFirstError({ label: 'a'.repeat(41) })).toBe('label: Use at most 40 characters.');
  });

  test('starts empty when the saved one is the default', () => {
    expect(getInitialFormValues({ ...SAVED_CONNECTION, label: '10.0.0.1' }).label).toBe('');
  });
});

describe('extra headers', () => {
  test.each([
    [' X-Key ', ' abc '],
    ['X-Key:', 'abc'],
    ['X-Key', 'x-key: abc'],
  ])('the name %j and the value %j are normalized', (name, value) => {
    const { credentials } = parseForm({ extraHeaders: [{ name, value }] }).data;
    expect(credentials.extraHeaders).toEqual([{ name: 'X-Key', value: 'abc' }]);
  });

  test('an empty row is omitted', () => {
    const { credentials } = parseForm({ extraHeaders: [{ name: '', value: '' }] }).data;
    expect(credentials.extraHeaders).toEqual([]);
  });

  test.each([
    ['', 'abc', /0\.name: Enter a name/],
    ['X-Key', '', /0\.value: Enter a value/],
    ['X-Key: abc', 'abc', /0\.name: Enter only the name/],
    ['Authorization', 'Basic abc', /0\.name: The app sets this header/],
    ['X-Key', 'abc\r\nHost: other', /0\.value: .*line break/],
    ['X-Key', 'é', /0\.value: .*cannot be sent/],
  ])('the name %j with the value %j is refused', (name, value, expectedError) => {
    expect(getFirstError({ extraHeaders: [{ name, value }] })).toMatch(expectedError);
  });

  test('a name that repeats in another case is refused', () => {
    const extraHeaders = [SAVED_HEADER, { name: 'x-key', value: 'abc' }];
    expect(getFirstError({ extraHeaders })).toMatch(/1\.name: This header is already/);
  });
});

describe('saved secrets', () => {
  const emptySecrets = { token: '', extraHeaders: [{ name: 'X-Key', value: '' }] };

  test.each(['https://10.0.0.1:8443/api', '10.0.0.1:8443/v2/'])('are reused for %s', (url) => {
    const { data } = parseForm({ url, ...emptySecrets }, SAVED_CONNECTION);
    expect(data.credentials).toEqual(SAVED_CONNECTION.credentials);
  });

  test.each([
    'https://10.0.0.2:8443/api',
    'https://10.0.0.1:9443/api',
    'http://10.0.0.1:8443/api',
    'https://10.0.0.1.example.com:8443/api',
  ])('are not reused for %s', (url) => {
    const { error } = parseForm({ url, ...emptySecrets }, SAVED_CONNECTION);
    const invalidPaths = error.issues.map(({ path }) => path.join('.'));
    expect(invalidPaths).toEqual(['token', 'extraHeaders.0.value']);
  });

  test('are replaced by typed ones', () => {
    const credentials = { token: 'new-token', extraHeaders: [{ name: 'X-Key', value: 'new' }] };
    const { data } = parseForm({ url: SAVED_CONNECTION.baseUrl, ...credentials }, SAVED_CONNECTION);
    expect(data.credentials).toEqual(credentials);
  });

  test('exclude a header that was removed', () => {
    const { data } = parseForm({ url: SAVED_CONNECTION.baseUrl, token: '' }, SAVED_CONNECTION);
    expect(data.credentials.extraHeaders).toEqual([]);
  });
});
