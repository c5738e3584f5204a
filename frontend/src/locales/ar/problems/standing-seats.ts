export const standingSeatProblems = {
  not_schedule_weekdays: 'الأيام لازم تكون من أيام الجدول.',
  no_return_leg: 'مفيش رجوع في الأيام دي.',
  standing_seat_exists: 'عندك طلب مقعد ثابت على الجدول ده بالفعل.',
  standing_seat_asked_too_often: 'مينفعش طلب المقعد ده تاني.',
  weekday_full:
    'المقاعد الباقية بعد الركاب الثابتين مش كفاية في بعض الأيام دي.',
  seats_held_by_regulars:
    'المقاعد مينفعش تقل عن مقاعد الركاب الثابتين ({{min}}).',
  needs_confirming: 'التكلفة أو الطريق الجديد لسه محتاج تأكيد.',
  terms_changed: 'الجدول اتغير تاني، ومحتاج مراجعة.',
  trip_differs: 'تكلفة اليوم ده أو طريقه غير المتفق عليه.',
};
