import {describeError} from '../../../services/crashReporting/describeError';

test.each([
  ['text', 'text'],
  [404, '404'],
  [null, 'null'],
  [undefined, 'undefined'],
  [Symbol('key'), 'Symbol(key)'],
])('uses the thrown primitive %p as the message', (value, message) => {
  expect(describeError(value)).toEqual({
    name: 'UnknownError',
    message,
    stack: '',
  });
});

test.each([
  {currentPage: 52},
  {message: {currentPage: 52}},
  Object.create(null),
])('omits the contents of the thrown object %j', value => {
  expect(describeError(value)).toEqual({
    name: 'UnknownError',
    message: '',
    stack: '',
  });
});

test('truncates a long message to 10000 characters', () => {
  const {message} = describeError(new Error('x'.repeat(50000)));

  expect(message).toHaveLength(10000);
});
