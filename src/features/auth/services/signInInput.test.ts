import { parseCode, parseEmail, parseServerAddress } from './signInInput';

test.each([
  ['seamline.example.com', 'https://seamline.example.com'],
  [' HTTPS://Seamline.Example.com/ ', 'https://seamline.example.com'],
  ['seamline.example.com:8443/Api/', 'https://seamline.example.com:8443/Api'],
  ['https://[fd00::1]:8443', 'https://[fd00::1]:8443'],
])('the address %j becomes %s', (input, serverUrl) => {
  expect(parseServerAddress(input, false)).toEqual({ serverUrl });
});

test.each(['', 'my workshop', 'ftp://example.com', 'nadia@example.com'])(
  'the address %j is invalid',
  input => {
    expect(parseServerAddress(input, true)).toEqual({ problem: 'invalid' });
  },
);

test('plain HTTP is refused unless the build allows it', () => {
  expect(parseServerAddress('HTTP://example.com', false)).toEqual({
    problem: 'insecure',
  });
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(parseEmail(' Nadia@Workshop.Example ')).toBe('nadia@workshop.example');
});

test.each(['481 902', 'Code: 481902.', '٤٨١٩٠٢'])(
  'the code %j is read as six digits',
  input => {
    expect(parseCode(input)).toBe('481902');
  },
);
