const MAX_FIELD_LENGTH = 10000;

function toField(value) {
  return typeof value === 'string' ? value.slice(0, MAX_FIELD_LENGTH) : '';
}

/**
 * Returns `{name, message, stack}`, all strings, for any thrown value.
 * No other property of an object is read, because it could hold reading data.
 */
export function describeError(error) {
  const isPrimitive = Object(error) !== error;
  const {name, message, stack} = isPrimitive ? {message: String(error)} : error;

  return {
    name: toField(name) || 'UnknownError',
    message: toField(message),
    stack: toField(stack),
  };
}
