/** The database is unusable. `code` is 'migrationFailed' or 'newerSchema'. */
export class StorageError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'StorageError';
    this.code = code;
  }
}
