export const home = {
  greeting: 'أهلاً يا {{name}}',
  role: 'دورك',
  passenger: 'راكب',
  passenger_female: 'راكبة',
  driver: 'سائق',
  driver_female: 'سائقة',
  nextTrip: 'الرحلة الجاية',
  underWay: 'في الطريق',
  noNextTrip: 'لسه مفيش حاجة. رحلتك الجاية هتظهر هنا.',
};
