import {captureValidation} from '../../logic/ValidationError';

/** Returns `{code, parameters}` of the ValidationError that `validate` throws, or undefined. */
export function getValidationError(validate) {
  const {error} = captureValidation(validate);
  return error && {code: error.code, parameters: error.parameters};
}
