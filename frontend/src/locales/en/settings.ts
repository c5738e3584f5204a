export const settings = {
  tripsCompleted_one: 'Trip',
  tripsCompleted_other: 'Trips',
  noTrips: '0',
  editProfile: 'Edit profile',
  profileSaved: 'Your profile was saved.',
  removePhoto: 'Remove photo',
  vehicles: 'Vehicles',
  saved: 'Saved places and routes',
  sections: {
    display: 'Display',
    privacy: 'Privacy and permissions',
    account: 'Account',
  },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  circlesOnly: {
    label: 'Only rides from my circles',
    hint: 'Search and alerts offer only drivers who share a circle with you.',
    noCircle: 'You are in no circle now, so no ride is offered to you.',
  },
  sharePhone: 'Share my phone number',
  sharePhoneHint:
    'Shown to your driver or your accepted riders, until the trip ends.',
  signedInAs: 'Signed in as {{phone}}',
  export: 'Export my data',
  exportHint: 'Your profile, trips and places, in one file',
  exporting: 'Preparing your file…',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
  signOutEffect:
    'Your trips and schedules carry on. This phone stops getting their notices and reminders.',
  deletion: {
    title: 'Delete account',
    intro: 'Deleting your account can’t be undone.',
    rides:
      'Your coming trips, schedules, requests and standing seats are cancelled, and the people in them are told.',
    data: 'Your name, number, photo, notes, vehicles, places and routes are erased.',
    circles:
      'You leave your circles. Those that you run pass to another member.',
    history: 'Others keep their past trips with you, without your name.',
    number:
      'Your number can sign up again as new. If someone blocked you, that still holds.',
    activeTrip:
      'You are on a trip now. You can delete your account once it ends.',
    action: 'Delete my account',
    question: 'Delete your account for good?',
    done: 'Your account was deleted.',
  },
};
