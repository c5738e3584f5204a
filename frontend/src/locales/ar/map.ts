export const map = {
  name: 'الخريطة',
  droppedPin: 'مكان على الخريطة',
  from: 'من: {{address}}',
  to: 'إلى: {{address}}',
  underMetres: 'أقل من {{value}} م',
  unavailable: 'الخريطة مش متاحة هنا.',
  dataTitle: 'بيانات الخريطة',
  approximate:
    'أماكن الأحياء والمعالم الأساسية تقريبية، وممكن تحريك الدبوس للمكان بالظبط.',
  credits: {
    osm: '© مساهمو OpenStreetMap',
    wof: 'Who’s On First',
    geonames: 'GeoNames',
    naturalEarth: 'Natural Earth',
  },
  licences: {
    osm: 'الشوارع والطرق والأماكن، برخصة قاعدة البيانات المفتوحة',
    wof: 'أماكن، برخص مصادرها',
    geonames: 'المدن، برخصة المشاع الإبداعي (نَسب المُصنَّف)',
    naturalEarth: 'السواحل والحدود والنيل، ملكية عامة',
  },
};
