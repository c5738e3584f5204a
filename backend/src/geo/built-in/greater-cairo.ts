// Positions are approximate: the middle of a district, or a campus's main buildings.
// A row is: English | Arabic | latitude | longitude | other names in everyday use.
import type { PlaceList } from './place-list.ts';

const CAIRO = { en: 'Cairo', ar: 'القاهرة' };
const GIZA = { en: 'Giza', ar: 'الجيزة' };
const NEW_CAIRO = { en: 'New Cairo', ar: 'القاهرة الجديدة' };
const OCTOBER = { en: '6th of October', ar: '٦ أكتوبر' };
const ZAYED = { en: 'Sheikh Zayed', ar: 'الشيخ زايد' };
const CAPITAL = { en: 'New Capital', ar: 'العاصمة الإدارية' };

export const GREATER_CAIRO: PlaceList[] = [
  {
    area: CAIRO,
    district: `
      Maadi | المعادي | 29.960 | 31.257
      Heliopolis | مصر الجديدة | 30.096 | 31.330 | هليوبوليس
      Nasr City | مدينة نصر | 30.056 | 31.340
      Downtown | وسط البلد | 30.049 | 31.241
      Zamalek | الزمالك | 30.061 | 31.220
      Garden City | جاردن سيتي | 30.036 | 31.231
      Manial | المنيل | 30.020 | 31.226 | الروضة; Roda
      Degla | دجلة | 29.958 | 31.277 | دجلة المعادي; Maadi Degla
      New Maadi | المعادي الجديدة | 29.975 | 31.282
      Zahraa El Maadi | زهراء المعادي | 29.963 | 31.312
      Hadayek El Maadi | حدائق المعادي | 29.970 | 31.251
      Mokattam | المقطم | 30.017 | 31.303
      Basateen | البساتين | 29.985 | 31.273
      Dar El Salam | دار السلام | 29.983 | 31.243
      Old Cairo | مصر القديمة | 30.007 | 31.232 | الفسطاط; Fustat
      Sayeda Zeinab | السيدة زينب | 30.030 | 31.241
      Abdeen | عابدين | 30.042 | 31.246
      Ataba | العتبة | 30.052 | 31.248
      El Hussein | الحسين | 30.048 | 31.263 | خان الخليلي; Khan El Khalili
      Bab El Shaaria | باب الشعرية | 30.055 | 31.257
      Boulaq | بولاق | 30.059 | 31.231 | بولاق أبو العلا
      Daher | الظاهر | 30.064 | 31.264
      Ghamra | غمرة | 30.069 | 31.265
      Abbassia | العباسية | 30.069 | 31.279
      Shubra | شبرا | 30.083 | 31.245 | شبرا مصر
      Rod El Farag | روض الفرج | 30.080 | 31.236
      El Zawya El Hamra | الزاوية الحمراء | 30.098 | 31.268
      Hadayek El Kobba | حدائق القبة | 30.087 | 31.284
      Amiriya | الأميرية | 30.106 | 31.292
      Zeitoun | الزيتون | 30.104 | 31.310 | حلمية الزيتون
      Matariya | المطرية | 30.124 | 31.311
      Ain Shams | عين شمس | 30.130 | 31.329
      Ezbet El Nakhl | عزبة النخل | 30.139 | 31.325
      El Marg | المرج | 30.153 | 31.337
      El Salam City | مدينة السلام | 30.167 | 31.415
      Gesr El Suez | جسر السويس | 30.123 | 31.346
      El Nozha | النزهة | 30.109 | 31.352
      New Nozha | النزهة الجديدة | 30.127 | 31.375
      Sheraton | شيراتون | 30.103 | 31.375 | مساكن شيراتون
      Korba | الكوربة | 30.091 | 31.323
      Roxy | روكسي | 30.093 | 31.314
      Almaza | ألماظة | 30.089 | 31.352
      Ard El Golf | أرض الجولف | 30.081 | 31.336
      Zahraa Nasr City | زهراء مدينة نصر | 30.047 | 31.390
      Katameya | القطامية | 29.984 | 31.398
      Tora | طرة | 29.935 | 31.280
      Maasara | المعصرة | 29.906 | 31.300
      Hadayek Helwan | حدائق حلوان | 29.897 | 31.304
      Helwan | حلوان | 29.849 | 31.334
      15th of May | ١٥ مايو | 29.856 | 31.365 | مدينة ١٥ مايو
      Madinaty | مدينتي | 30.093 | 31.638
      El Shorouk | الشروق | 30.141 | 31.620 | مدينة الشروق; Shorouk City
      Badr City | مدينة بدر | 30.137 | 31.715
      Mostakbal City | مدينة المستقبل | 30.050 | 31.640 | مستقبل سيتي
      New Heliopolis | هليوبوليس الجديدة | 30.184 | 31.653`,
    city: `
      New Cairo | القاهرة الجديدة | 30.030 | 31.470
      New Administrative Capital | العاصمة الإدارية الجديدة | 30.016 | 31.742 | العاصمة الإدارية; New Capital`,
    landmark: `
      Cairo Airport | مطار القاهرة | 30.113 | 31.400 | Cairo International Airport; مطار القاهرة الدولي
      Tahrir Square | ميدان التحرير | 30.044 | 31.236
      Ramses Station | محطة رمسيس | 30.063 | 31.246 | محطة مصر; ميدان رمسيس; Ramses Square
      Ain Shams University | جامعة عين شمس | 30.077 | 31.285
      Al-Azhar University | جامعة الأزهر | 30.057 | 31.314
      Helwan University | جامعة حلوان | 29.867 | 31.317
      Kasr Al Ainy | قصر العيني | 30.031 | 31.228
      British University in Egypt | الجامعة البريطانية | 30.118 | 31.609 | BUE
      Misr International University | جامعة مصر الدولية | 30.170 | 31.492 | MIU
      Maadi Technology Park | المنطقة التكنولوجية بالمعادي | 29.972 | 31.290
      City Stars | سيتي ستارز | 30.073 | 31.346
      Cairo Stadium | استاد القاهرة | 30.069 | 31.312
      Nile City Towers | أبراج نايل سيتي | 30.072 | 31.227
      Adly Mansour Station | محطة عدلي منصور | 30.147 | 31.421`,
    street: `
      Abbas El Akkad Street | شارع عباس العقاد | 30.060 | 31.338
      Makram Ebeid Street | شارع مكرم عبيد | 30.062 | 31.345`,
  },
  {
    area: NEW_CAIRO,
    district: `
      Fifth Settlement | التجمع الخامس | 30.008 | 31.428 | التجمع
      First Settlement | التجمع الأول | 30.062 | 31.445
      Third Settlement | التجمع الثالث | 29.985 | 31.440
      Rehab | الرحاب | 30.063 | 31.492 | مدينة الرحاب; Rehab City
      Banafseg | البنفسج | 30.043 | 31.472
      Yasmeen | الياسمين | 30.049 | 31.458
      Narges | النرجس | 30.011 | 31.465
      Lotus | اللوتس | 30.020 | 31.520
      Andalus | الأندلس | 29.990 | 31.520
      Mivida | ميفيدا | 30.007 | 31.535`,
    landmark: `
      American University in Cairo | الجامعة الأمريكية | 30.019 | 31.500 | AUC
      German University in Cairo | الجامعة الألمانية | 29.987 | 31.441 | GUC
      Future University | جامعة المستقبل | 30.026 | 31.491 | FUE
      Cairo Festival City | كايرو فستيفال سيتي | 30.029 | 31.408 | CFC`,
    street: `
      South 90th Street | شارع التسعين الجنوبي | 30.019 | 31.440
      North 90th Street | شارع التسعين الشمالي | 30.034 | 31.460`,
  },
  {
    area: CAPITAL,
    landmark: `
      Government District | الحي الحكومي | 30.012 | 31.755 | حي الوزارات; Ministries District
      Central Business District | حي المال والأعمال | 30.013 | 31.695 | البرج الأيقوني; Iconic Tower`,
  },
  {
    area: GIZA,
    district: `
      Dokki | الدقي | 30.038 | 31.210
      Mohandessin | المهندسين | 30.056 | 31.200
      Agouza | العجوزة | 30.054 | 31.212
      Imbaba | إمبابة | 30.079 | 31.208
      Kit Kat | الكيت كات | 30.067 | 31.213
      Warraq | الوراق | 30.104 | 31.210
      Ard El Lewa | أرض اللواء | 30.057 | 31.184
      Boulaq El Dakrour | بولاق الدكرور | 30.034 | 31.190
      Saft El Laban | صفط اللبن | 30.028 | 31.170
      Faisal | فيصل | 30.003 | 31.170
      Haram | الهرم | 29.992 | 31.150
      Omraneya | العمرانية | 29.996 | 31.194
      Moneeb | المنيب | 29.981 | 31.212
      Mariouteya | المريوطية | 29.985 | 31.149
      Hadayek El Ahram | حدائق الأهرام | 29.969 | 31.100 | Pyramids Gardens
      Smart Village | القرية الذكية | 30.073 | 31.019 | سمارت فيلدج
      Abu Rawash | أبو رواش | 30.048 | 31.090
      New Giza | نيو جيزة | 30.007 | 31.062`,
    city: `
      6th of October | ٦ أكتوبر | 29.969 | 30.935 | مدينة السادس من أكتوبر; 6th of October City; أكتوبر; October
      Sheikh Zayed | الشيخ زايد | 30.043 | 30.980 | مدينة الشيخ زايد; Sheikh Zayed City; زايد; Zayed`,
    landmark: `
      Cairo University | جامعة القاهرة | 30.027 | 31.208
      Giza Square | ميدان الجيزة | 30.015 | 31.212
      Lebanon Square | ميدان لبنان | 30.060 | 31.193
      Remaya Square | ميدان الرماية | 29.993 | 31.125
      Grand Egyptian Museum | المتحف المصري الكبير | 29.994 | 31.119 | GEM
      Sphinx Airport | مطار سفنكس | 30.109 | 30.895`,
  },
  {
    area: OCTOBER,
    district: `
      Hadayek October | حدائق أكتوبر | 29.920 | 31.040 | October Gardens
      El Hosary | الحصري | 29.973 | 30.945 | ميدان الحصري
      Dreamland | دريم لاند | 29.970 | 31.045
      October Industrial Zone | المنطقة الصناعية بأكتوبر | 29.925 | 30.880`,
    landmark: `
      Mall of Arabia | مول العرب | 30.007 | 30.974
      Mall of Egypt | مول مصر | 29.972 | 31.017
      Juhayna Square | ميدان جهينة | 30.009 | 30.982
      Media Production City | مدينة الإنتاج الإعلامي | 29.965 | 31.015
      Misr University for Science and Technology | جامعة مصر للعلوم والتكنولوجيا | 29.997 | 30.965 | MUST
      MSA University | جامعة أكتوبر للعلوم الحديثة والآداب | 29.957 | 30.958
      October 6 University | جامعة ٦ أكتوبر | 29.976 | 30.948 | O6U
      Zewail City | مدينة زويل | 29.942 | 31.066`,
  },
  {
    area: ZAYED,
    district: `
      Beverly Hills | بيفرلي هيلز | 30.063 | 30.945`,
    landmark: `
      Nile University | جامعة النيل | 30.012 | 30.987
      Arkan Plaza | أركان بلازا | 30.020 | 31.003
      Hyper One | هايبر وان | 30.031 | 31.020`,
  },
  {
    area: { en: 'Qalyubia', ar: 'القليوبية' },
    city: `
      Shubra El Kheima | شبرا الخيمة | 30.125 | 31.256
      Obour | العبور | 30.220 | 31.475 | مدينة العبور; Obour City`,
  },
];
