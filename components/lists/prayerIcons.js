export const PRAYER_ICONS = {
  subuh: 'weather-sunset-up',
  dzuhur: 'white-balance-sunny',
  ashar: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isya: 'weather-night',
};
