// What GeoNames lacks: governorates' names, some Arabic names, and the spellings on road signs.

/** GeoNames' code | English | Arabic */
export const GOVERNORATES = `
  01 | Dakahlia | الدقهلية
  02 | Red Sea | البحر الأحمر
  03 | Beheira | البحيرة
  04 | Fayoum | الفيوم
  05 | Gharbia | الغربية
  06 | Alexandria | الإسكندرية
  07 | Ismailia | الإسماعيلية
  08 | Giza | الجيزة
  09 | Monufia | المنوفية
  10 | Minya | المنيا
  11 | Cairo | القاهرة
  12 | Qalyubia | القليوبية
  13 | New Valley | الوادي الجديد
  14 | Sharqia | الشرقية
  15 | Suez | السويس
  16 | Aswan | أسوان
  17 | Assiut | أسيوط
  18 | Beni Suef | بني سويف
  19 | Port Said | بورسعيد
  20 | Damietta | دمياط
  21 | Kafr El Sheikh | كفر الشيخ
  22 | Matrouh | مطروح
  23 | Qena | قنا
  24 | Sohag | سوهاج
  26 | South Sinai | جنوب سيناء
  27 | North Sinai | شمال سيناء
  28 | Luxor | الأقصر`;

/** GeoNames' id | English | Arabic */
export const TOWN_NAMES = `
  347542 | Tamia | طامية
  347749 | Somosta | سمسطا
  347907 | Sennoures | سنورس
  349158 | Shebin El Kom | شبين الكوم
  349340 | Sharm El Sheikh | شرم الشيخ
  350207 | Ras Gharib | رأس غارب
  350550 | Qena | قنا
  350661 | Farafra | الفرافرة
  350893 | Nuweiba | نويبع
  351434 | Nag Hammadi | نجع حمادي
  352354 | Menouf | منوف
  352679 | Mashtoul El Souk | مشتول السوق
  352733 | Marsa Matrouh | مرسى مطروح
  353219 | 6th of October | ٦ أكتوبر
  353225 | Nasr City | مدينة نصر
  353802 | Kom Ombo | كوم أمبو
  354365 | Kafr El Zayat | كفر الزيات
  354502 | Kafr El Sheikh | كفر الشيخ
  354775 | Kafr El Dawwar | كفر الدوار
  355420 | Itsa | إطسا
  355449 | Esna | إسنا
  355635 | Edfu | إدفو
  356000 | Hosh Issa | حوش عيسى
  358108 | Desouk | دسوق
  358600 | Bush | بوش
  358619 | Port Said | بورسعيد
  358840 | Belbeis | بلبيس
  358970 | Basyoun | بسيون
  359173 | Beni Suef | بني سويف
  359783 | Assiut | أسيوط
  360464 | El Wasta | الواسطى
  360502 | Luxor | الأقصر
  360615 | El Qanater El Khayreya | القناطر الخيرية
  360686 | Minya | المنيا
  360761 | Mansoura | المنصورة
  360890 | Khosous | الخصوص
  360923 | Kharga | الخارجة
  360928 | Khanka | الخانكة
  361055 | Ismailia | الإسماعيلية
  361058 | Alexandria | الإسكندرية
  361179 | Hawamdeya | الحوامدية
  361320 | Fayoum | الفيوم
  361495 | Ayat | العياط
  361612 | El Alamein | العلمين
  362882 | Abu El Matamir | أبو المطامير
  6692518 | Makadi Bay | خليج مكادي
  8521413 | Saint Catherine | سانت كاترين`;
