/**
 * A rejected input or change. `code` is a key under `errors` in the catalogs,
 * and `parameters` holds the values that its message names.
 */
export class ValidationError extends Error {
  constructor(code, parameters = {}) {
    super(`Validation failed with code ${code}`);
    this.name = 'ValidationError';
    this.code = code;
    this.parameters = parameters;
  }
}

/** Returns `{value}` from `validate`, or `{error}` if it throws a ValidationError. */
export function captureValidation(validate) {
  try {
    return {value: validate()};
  } catch (error) {
    if (error instanceof ValidationError) {
      return {error};
    }
    throw error;
  }
}
