import {ar, en, id} from 'make-plural';

// `loadCatalog` defers the `require`, so that launch evaluates only the catalog in use.
export const LANGUAGES = {
  en: {
    nativeName: 'English',
    script: 'latin',
    getPluralCategory: en,
    loadCatalog: () => require('./catalogs/en.json'),
  },
  id: {
    nativeName: 'Bahasa Indonesia',
    script: 'latin',
    getPluralCategory: id,
    loadCatalog: () => require('./catalogs/id.json'),
  },
  ar: {
    nativeName: 'العربية',
    script: 'arabic',
    getPluralCategory: ar,
    loadCatalog: () => require('./catalogs/ar.json'),
  },
};
