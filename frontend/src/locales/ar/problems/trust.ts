export const trustProblems = {
  invite_code_format: 'كود الدعوة ١٢ رقم.',
  not_yourself: 'ده حسابك، ولازم اختيار حد تاني.',
  unknown_invite_code: 'الكود ده مش شغال. ممكن طلب كود جديد من مسؤول الدايرة.',
  women_only_rides_ahead:
    'فيه رحلات جاية للسيدات فقط باسمك. لازم إلغاؤها أو تعديلها الأول.',
  too_many_guesses: 'أكواد غلط كتير. ممكن المحاولة تاني بعد ساعة.',
  too_many_reports: 'أقصى عدد للبلاغات في اليوم {{max}}.',
};
