import { encodeBase64 } from './encodeBase64';

it.each(['', 'code,title\r\n', '\uFEFFGrüße', '春のセール 🎉'])('encodes %j as UTF-8', text => {
  expect(encodeBase64(text)).toBe(Buffer.from(text, 'utf8').toString('base64'));
});
