import { getPhoneUrl, getWebsiteUrl } from '../../../src/domain/shop/supplier-links';

test.each([
  ['example.com', 'https://example.com'],
  [' WWW.Example.com/Steel?grade=O1 ', 'https://www.example.com/Steel?grade=O1'],
  ['Http://example.com', 'http://example.com'],
  ['example.com:8443/shop', 'https://example.com:8443/shop'],
  ['stahl-müller.example', 'https://stahl-müller.example'],
])('opens the website %j as %s', (text, expectedUrl) => {
  expect(getWebsiteUrl(text)).toBe(expectedUrl);
});

test.each([
  'tel:123',
  'javascript:alert(1)',
  'file:///a.txt',
  'ftp://example.com',
  'sales@example.com',
  'the steel shop',
  'example',
  '',
])('refuses the website %j', (text) => {
  expect(getWebsiteUrl(text)).toBeNull();
});

test.each([
  ['(202) 555-0142', 'tel:2025550142'],
  ['+44 (0)114 496 0142', 'tel:+441144960142'],
  ['030 / 23125-142', 'tel:03023125142'],
  ['202.555.0142 ext. 12', 'tel:2025550142,12'],
  ['\u202a+1 202\u2011555\u20110142\u202c', 'tel:+12025550142'],
])('dials the phone number %j as %s', (text, expectedUrl) => {
  expect(getPhoneUrl(text)).toBe(expectedUrl);
});

test.each(['ask at the counter', '555 0142 or 555 0143', '0114 496 0142 / 0114 496 0143', ''])(
  'refuses the phone number %j',
  (text) => {
    expect(getPhoneUrl(text)).toBeNull();
  },
);
