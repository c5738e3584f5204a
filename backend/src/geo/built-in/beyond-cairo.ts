// Positions are approximate. Rows read as in greater-cairo.ts.
import type { PlaceList } from './place-list.ts';

export const BEYOND_CAIRO: PlaceList[] = [
  {
    area: { en: 'Alexandria', ar: 'الإسكندرية' },
    district: `
      Smouha | سموحة | 31.213 | 29.945
      Montaza | المنتزه | 31.282 | 30.017
      Sidi Gaber | سيدي جابر | 31.220 | 29.939
      Sidi Bishr | سيدي بشر | 31.256 | 29.990
      Miami | ميامي | 31.267 | 29.999
      Asafra | العصافرة | 31.270 | 30.008
      Mandara | المندرة | 31.277 | 30.014
      Maamoura | المعمورة | 31.288 | 30.035
      Abu Qir | أبو قير | 31.316 | 30.062
      Victoria | فيكتوريا | 31.249 | 29.980
      Seyouf | السيوف | 31.241 | 29.997
      Louran | لوران | 31.250 | 29.971
      San Stefano | سان ستيفانو | 31.245 | 29.966
      Gleem | جليم | 31.239 | 29.960
      Stanley | ستانلي | 31.234 | 29.950
      Roushdy | رشدي | 31.228 | 29.949
      Kafr Abdo | كفر عبده | 31.225 | 29.955
      Bakos | باكوس | 31.234 | 29.967
      Cleopatra | كليوباترا | 31.220 | 29.935
      Sporting | سبورتنج | 31.215 | 29.930
      Ibrahimia | الإبراهيمية | 31.211 | 29.925
      Camp Caesar | كامب شيزار | 31.212 | 29.920
      Shatby | الشاطبي | 31.208 | 29.913
      Raml Station | محطة الرمل | 31.201 | 29.901
      Mansheya | المنشية | 31.198 | 29.893
      Bahary | بحري | 31.207 | 29.881 | الأنفوشي; Anfoushy
      Moharram Bek | محرم بك | 31.189 | 29.915
      Karmouz | كرموز | 31.180 | 29.900
      Wardian | الورديان | 31.163 | 29.865
      Dekheila | الدخيلة | 31.122 | 29.803
      Agami | العجمي | 31.103 | 29.770
      Amreya | العامرية | 31.015 | 29.805
      King Mariout | كينج مريوط | 30.995 | 29.735`,
    town: `
      New Borg El Arab | برج العرب الجديدة | 30.865 | 29.580`,
    landmark: `
      Bibliotheca Alexandrina | مكتبة الإسكندرية | 31.209 | 29.909 | Library of Alexandria
      Alexandria University | جامعة الإسكندرية | 31.208 | 29.917
      Arab Academy, Abu Qir | الأكاديمية العربية بأبو قير | 31.310 | 30.066 | AAST
      Pharos University | جامعة فاروس | 31.207 | 29.960
      Egypt-Japan University | الجامعة المصرية اليابانية | 30.860 | 29.563 | E-JUST
      Misr Station | محطة مصر | 31.193 | 29.906
      City Centre Alexandria | سيتي سنتر الإسكندرية | 31.168 | 29.933
      Borg El Arab Airport | مطار برج العرب | 30.925 | 29.695`,
  },
  {
    area: { en: 'Sharqia', ar: 'الشرقية' },
    city: `
      10th of Ramadan | العاشر من رمضان | 30.297 | 31.742 | العاشر; 10th of Ramadan City`,
    town: `
      New Salhia | الصالحية الجديدة | 30.630 | 31.940`,
    landmark: `
      Zagazig University | جامعة الزقازيق | 30.588 | 31.483`,
  },
  {
    area: { en: 'Dakahlia', ar: 'الدقهلية' },
    town: `
      New Mansoura | المنصورة الجديدة | 31.470 | 31.450
      Gamasa | جمصة | 31.441 | 31.536`,
    landmark: `
      Mansoura University | جامعة المنصورة | 31.042 | 31.357`,
  },
  {
    area: { en: 'Gharbia', ar: 'الغربية' },
    city: `
      El Mahalla El Kubra | المحلة الكبرى | 30.970 | 31.167 | المحلة; Mahalla`,
    landmark: `
      Tanta University | جامعة طنطا | 30.801 | 30.993`,
  },
  {
    area: { en: 'Monufia', ar: 'المنوفية' },
    town: `
      Sadat City | مدينة السادات | 30.375 | 30.515`,
  },
  {
    area: { en: 'Damietta', ar: 'دمياط' },
    town: `
      New Damietta | دمياط الجديدة | 31.435 | 31.670
      Ras El Bar | رأس البر | 31.510 | 31.822`,
  },
  {
    area: { en: 'Port Said', ar: 'بورسعيد' },
    town: `
      Port Fouad | بورفؤاد | 31.248 | 32.320`,
  },
  {
    area: { en: 'Ismailia', ar: 'الإسماعيلية' },
    town: `
      Fayed | فايد | 30.327 | 32.298`,
    landmark: `
      Suez Canal University | جامعة قناة السويس | 30.622 | 32.270`,
  },
  {
    area: { en: 'Suez', ar: 'السويس' },
    town: `
      Ain Sokhna | العين السخنة | 29.600 | 32.317 | السخنة; Sokhna
      Galala | الجلالة | 29.430 | 32.400`,
  },
  {
    area: { en: 'Matrouh', ar: 'مطروح' },
    town: `
      New Alamein | العلمين الجديدة | 30.850 | 28.900 | الساحل الشمالي; North Coast`,
  },
  {
    area: { en: 'Beni Suef', ar: 'بني سويف' },
    town: `
      New Beni Suef | بني سويف الجديدة | 29.030 | 31.110`,
  },
  {
    area: { en: 'Minya', ar: 'المنيا' },
    town: `
      New Minya | المنيا الجديدة | 28.090 | 30.815`,
    landmark: `
      Minya University | جامعة المنيا | 28.123 | 30.735`,
  },
  {
    area: { en: 'Assiut', ar: 'أسيوط' },
    town: `
      New Assiut | أسيوط الجديدة | 27.272 | 31.290`,
    landmark: `
      Assiut University | جامعة أسيوط | 27.188 | 31.170`,
  },
  {
    area: { en: 'Sohag', ar: 'سوهاج' },
    town: `
      New Sohag | سوهاج الجديدة | 26.460 | 31.670`,
  },
  {
    area: { en: 'Qena', ar: 'قنا' },
    landmark: `
      South Valley University | جامعة جنوب الوادي | 26.192 | 32.745`,
  },
  {
    area: { en: 'Luxor', ar: 'الأقصر' },
    district: `
      Karnak | الكرنك | 25.719 | 32.657`,
  },
  {
    area: { en: 'Aswan', ar: 'أسوان' },
    town: `
      New Aswan | أسوان الجديدة | 24.190 | 32.850`,
  },
  {
    area: { en: 'Hurghada', ar: 'الغردقة' },
    district: `
      Dahar | الدهار | 27.257 | 33.812
      Sakkala | السقالة | 27.224 | 33.838
      Sahl Hasheesh | سهل حشيش | 27.074 | 33.886`,
  },
  {
    area: { en: 'Sharm El Sheikh', ar: 'شرم الشيخ' },
    district: `
      Naama Bay | خليج نعمة | 27.912 | 34.325
      Nabq | نبق | 28.035 | 34.425`,
  },
];
