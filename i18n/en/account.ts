export const account = {
  signIn: {
    promise:
      'Talk through your interview. Get honest feedback and a thank-you email in seconds.',
    email: 'Email address',
    sendCode: 'Email me a code',
    or: 'or',
    free: 'Your first {{count}} debriefs are free. No card needed.',
    codeTitle: 'Check your email',
    codeBody: 'Enter the {{count}}-digit code that we sent to',
    code: 'Sign-in code',
    verify: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{count}} s',
    resent: 'A new code is on its way.',
    changeAddress: 'Use another address',
  },
  account: {
    signedInAs: 'Signed in as',
    balance: 'Balance',
    balanceUnknown: 'Not loaded yet',
    purchases: 'Purchase history',
    noPurchases: 'No purchases yet.',
    purchase: {
      paid: 'Paid',
      pending: 'Pending',
      failed: 'Failed',
      refunded: 'Refunded',
    },
    manage: 'Your account',
    export: 'Export my data',
    exported: 'Your data is on its way to {{email}}.',
    signOut: 'Sign out',
    unsent: {
      title: 'Sign out before it’s all sent?',
      body: 'Some recordings or changes haven’t reached us yet. They stay on this phone, for your account alone, until you sign in again.',
    },
    delete: 'Delete account',
    closing: {
      title: 'Delete your account?',
      body_zero: 'Every debrief, recording and email will be gone for good.',
      body_one:
        'Every debrief, recording and email will be gone for good, and so will your {{count}} unused credit.',
      body_other:
        'Every debrief, recording and email will be gone for good, and so will your {{count}} unused credits.',
    },
  },
  shop: {
    balance_one: 'You have {{count}} credit',
    balance_other: 'You have {{count}} credits',
    terms: 'One credit pays for one debrief. Credits never expire.',
    loading: 'Getting prices…',
    pack: '{{count}} debriefs',
    buy: 'Buy {{count}} credits',
    confirming: 'Payment received. Adding your credits…',
    queued:
      'Your payment is safe. The credits arrive as soon as we can confirm it.',
    noPrices: 'We couldn’t get the prices',
    unavailable: {
      title: 'Buying is unavailable',
      body: 'Credits can’t be bought in this version of Afterword. Your debriefs stay yours.',
    },
  },
} as const;
