export const APPEARANCES = ['system', 'light', 'dark'];
export const LANGUAGE_CODES = ['en', 'id', 'ar'];
export const LANGUAGE_CHOICES = ['system', ...LANGUAGE_CODES];
export const DIGIT_STYLES = ['arabicIndic', 'western'];

export const DEFAULT_SETTINGS = {
  defaultTotalPages: 604,
  onboardingDone: false,
  appearance: 'system',
  language: 'system',
  digitStyle: 'arabicIndic',
  hijriAdjustment: 0,
  isReminderOfferDismissed: false,
};

/** Resolves the `language` setting against the phone's languages, in order of preference. */
export function resolveLanguageCode(language, deviceLanguageCodes) {
  if (language !== 'system') {
    return language;
  }
  const supportedCode = deviceLanguageCodes.find(code =>
    LANGUAGE_CODES.includes(code),
  );
  return supportedCode ?? 'en';
}
