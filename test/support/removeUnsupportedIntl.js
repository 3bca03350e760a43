// Node has these Intl members and Hermes does not. Removing them makes a test fail where a phone would.
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.NumberFormat.prototype.formatToParts;
