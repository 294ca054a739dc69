export const auth = {
  email: 'Work e-mail',
  password: 'Password',
  signIn: {
    title: 'Sign in to Baret',
    tagline: 'Workplace safety and people, in one place.',
    submit: 'Sign in',
    requestCode: 'E-mail me a one-time code',
    firstTime: 'First time here, or forgot your password?\nEnter your e-mail and ask for a code.',
    footnote: 'Accounts are by invitation.\nAsk your administrator for access.',
    sessionEnded: 'Your session has ended. Unsent entries are kept, and are sent when you sign in again.',
  },
  code: {
    title: 'Check your e-mail',
    subtitle: 'We sent a 6-digit code to {{email}}.',
    label: 'One-time code',
    resend: 'Send a new code',
    resent: 'We sent a new code. Earlier codes no longer work.',
    footnote: 'A code works once, for 10 minutes.',
  },
  setPassword: {
    first: {
      title: 'Set a password',
      subtitle: 'Next time you can sign in without waiting for a code.',
      skip: 'Not now',
    },
    reset: {
      title: 'Need a new password?',
      subtitle: 'A new password signs out your other devices.',
      skip: 'Keep my password',
    },
    label: 'New password',
    hint: 'At least 10 characters.',
    submit: 'Save password',
    saved: 'Password saved',
  },
  picker: { title: 'Choose an organization', emptyTitle: 'No organization' },
  firstSync: {
    title: 'Getting ready for offline use',
    message: 'Baret downloads your records once. After that it works without signal.',
    progress: 'Records downloaded: {{recordCount}}',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out of Baret?',
    message: 'Your organization’s records are removed from this phone. Signing in again needs a connection.',
    unsent_one:
      '{{count}} entry has not been sent. It stays on this phone, and nobody sees it until you sign in here again.',
    unsent_other:
      '{{count}} entries have not been sent. They stay on this phone, and nobody sees them until you sign in here again.',
  },
  errors: {
    no_access: 'No access, contact your administrator',
    invalid_credentials: 'That password is wrong. If you have none yet, or forgot it, ask for a one-time code.',
    invalid_code: 'That code is wrong or has expired. After 5 wrong tries you need a new one.',
    wrong_password: 'That is not your current password. You can reset it by signing in with a one-time code.',
    mail_unavailable: 'The e-mail could not be sent. Try again in a few minutes.',
  },
};
