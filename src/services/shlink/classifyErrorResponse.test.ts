import { classifyErrorResponse } from './classifyErrorResponse';

it.each([
  [400, { type: 'INVALID_SLUG' }, { kind: 'slugTaken' }],
  [400, { type: 'INVALID_ARGUMENT', invalidElements: ['title'] }, { kind: 'invalidData', fields: ['title'] }],
  [400, { type: 'INVALID_URL' }, { kind: 'invalidData', fields: ['longUrl'] }],
  [403, { type: 'FORBIDDEN_OPERATION' }, { kind: 'tagOperationForbidden' }],
  [404, { type: 'INVALID_SHORTCODE' }, { kind: 'linkNotFound' }],
  [404, { type: 'TAG_NOT_FOUND' }, { kind: 'tagNotFound' }],
  [409, { type: 'TAG_CONFLICT' }, { kind: 'tagConflict' }],
  [422, { type: 'INVALID_SHORT_URL_DELETION', threshold: 15 }, { kind: 'deletionRefused', threshold: 15 }],
])('classifies status %i with the legacy problem %j', (status, body, expectedError) => {
  expect(classifyErrorResponse({ status, body })).toEqual(expectedError);
});

it.each([null, '', [[]], { type: 7 }])('falls back to the status for the body %j', body => {
  expect(classifyErrorResponse({ status: 400, body })).toEqual({ kind: 'invalidData', fields: [] });
});
