// Keeps the SQLite file in IndexedDB, so that it survives a reload.
const STORE_NAME = 'files';
const FILE_KEY = 'itmam.db';

function openFileStore() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('itmam-preview');
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function runRequest(mode, createRequest) {
  const database = await openFileStore();
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

export function readDatabaseFile() {
  return runRequest('readonly', store => store.get(FILE_KEY));
}

export function writeDatabaseFile(bytes) {
  return runRequest('readwrite', store => store.put(bytes, FILE_KEY));
}
