export const signIn = {
  title: 'Sign in',
  headline: 'Your counter,\nnow a parcel station',
  tagline: 'Earn on every parcel you send or hand over.',
  sendCode: 'Send code',
  newHere: 'New here? The same code creates your account.',
  invalidEmail: 'Enter an e-mail address, like bisi@example.com.',
  phone: {tab: 'Phone', label: 'Phone number', change: 'Change number'},
  email: {tab: 'E-mail', label: 'E-mail address', change: 'Change e-mail'},
} as const;
