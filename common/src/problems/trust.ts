export const trustProblems = {
  invite_code_format: [400, 'An invite code has 12 digits.'],
  not_yourself: [400, 'Choose someone other than yourself.'],
  unknown_invite_code: [
    404,
    'This code does not work. Ask the circle’s owner for a new one.',
  ],
  women_only_rides_ahead: [
    409,
    'You have women-only rides ahead. Cancel or change them first.',
  ],
  too_many_guesses: [429, 'Too many wrong codes. Try again in an hour.'],
  too_many_reports: [429, 'You can send up to {{max}} reports a day.'],
} as const;
