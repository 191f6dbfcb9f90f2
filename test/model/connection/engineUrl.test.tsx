// A .tsx file runs on the native presets, where `URL` is the Expo polyfill that the phone uses.
import { engineUrlSchema } from '@/model/connection/engineUrl';

function getErrorMessage(text) {
  return engineUrlSchema.safeParse(text).error?.issues[0].message;
}

test.each([
  ['https://example.com', 'https://example.com'],
  ['  https://example.com \n', 'https://example.com'],
  ['\u200Bhttps://example.com\u202C', 'https://example.com'],
  ['https://example.com//', 'https://example.com'],
  ['https://example.com/Bot/api/', 'https://example.com/Bot/api'],
  ['HTTPS://Example.COM:443', 'https://example.com'],
  ['example.com', 'https://example.com'],
  ['example.com:8443/api', 'https://example.com:8443/api'],
  ['localhost:8000', 'https://localhost:8000'],
  ['[fd00::1]:8000', 'https://[fd00::1]:8000'],
  ['bücher.example', 'https://xn--bcher-kva.example'],
])('%j has the base URL %s', (text, expectedBaseUrl) => {
  expect(engineUrlSchema.parse(text).baseUrl).toBe(expectedBaseUrl);
});

test.each([
  'localhost',
  'LOCALHOST',
  '127.0.0.1',
  '10.0.0.1',
  '172.16.0.1',
  '172.31.255.254',
  '192.168.1.20',
  '100.64.0.1',
  '100.127.255.254',
  '[::1]',
  '[fd7a:115c:a1e0::1]',
  '[::ffff:10.0.0.1]',
])('plain http to %s is accepted as unencrypted', (host) => {
  expect(engineUrlSchema.parse(`http://${host}:8000`).isEncrypted).toBe(false);
});

test.each([
  'example.com',
  '10.0.0.1.example.com',
  'localhost.example.com',
  'engine.local',
  '203.0.113.7',
  '172.15.255.254',
  '172.32.0.1',
  '100.63.255.254',
  '100.128.0.1',
  '0.0.0.0',
  '[2001:db8::1]',
  '[::ffff:203.0.113.7]',
])('plain http to %s is refused', (host) => {
  expect(getErrorMessage(`http://${host}`)).toMatch(/^Use https/);
});

test.each([
  [' ', /^Enter your engine’s URL/],
  ['https://exam ple.com', /space/],
  ['https://example.com\n/api', /line break/],
  ['ftp://example.com', /^Start the URL with https/],
  ['https//example.com', /^Start the URL with https/],
  ['http:/10.0.0.1', /^Start the URL with https/],
  ['https://user:password@example.com', /user name and password/],
  ['http://10.0.0.1@example.com', /user name and password/],
  ['https://example.com/?token=abc', /query/],
  ['https://example.com/#/dashboard', /fragment/],
  ['https://', /not a valid address/],
  ['https://example.com:99999', /not a valid address/],
  ['https://example,com', /not a valid address/],
  ['http://192.168.1.256', /not a valid address/],
  ['http://192.168.1', /four numbers/],
  ['http://192.168.001.020', /leading zeros/],
])('%j is refused with a message that matches %s', (text, expectedMessage) => {
  expect(getErrorMessage(text)).toMatch(expectedMessage);
});
