import type { pro as spanish } from '../es/pro';

export const pro: typeof spanish = {
  name: 'Orillas Pro',
  pitch: 'Get your business seen on both shores.',
  inShort: 'QR codes, a web page and more messages',
  benefits: {
    codes: 'QR codes with statistics',
    codesDetail: 'See how many scans you get each day',
    page: 'Your professional web page',
    pageDetail: 'With your logo, phone and hours',
    messages: '{{pro}} messages a day',
    messagesDetail: 'With all five assistants, instead of {{member}}',
  },
  aMonth: 'a month',
  ifYouLeave: 'If you leave, your codes keep working and your page stays online.',
  freeForAll: 'News and campaigns are free for everyone.',
  renewalTerms: 'Renews automatically every month at {{price}}. Cancel in your store at any time.',
  buy: 'Go Pro',
  renew: 'Renew Pro',
  restore: 'Restore purchase',
  verifyAgain: 'Confirm my purchase',
  checkPayment: 'Check the payment',
  signInReason: 'Sign in so that Pro stays with your account.',
  welcome: 'You’re Pro now. Thank you!',
  unavailable: {
    title: 'Pro isn’t available here',
    message:
      'This phone can’t pay in the store. If you already have Pro, sign in and you’ll have it here too.',
  },
  states: {
    unverified: {
      title: 'Your payment needs confirming',
      message: 'We kept your receipt and will keep trying. You don’t have to pay again.',
    },
    pending: {
      title: 'Your payment is pending',
      message: 'Pro starts by itself once the store approves it. You can close this screen.',
    },
    cancelled: { title: 'You cancelled the purchase', message: 'You weren’t charged.' },
    failed: {
      title: 'The store couldn’t charge you',
      message: 'Check your payment method in the store and try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'The store account on this phone has no active subscription.',
    },
    ended: {
      title: 'That purchase has ended',
      message: 'It expired or was refunded. You can subscribe again.',
    },
  },
  youArePro: 'You have Orillas Pro',
  lapsed: 'Your Pro has ended',
  status: {
    renews: 'Renews on {{day}}',
    ends: 'Active until {{day}}',
    paymentDue: 'A charge failed. Check your payment before {{day}}',
    onHold: 'On hold in your store since {{day}}',
    refunded: 'Refunded on {{day}}',
    ended: 'Ended on {{day}}',
  },
  managePlan: 'Manage',
  manage: { appStore: 'Manage in the App Store', googlePlay: 'Manage in Google Play' },
  sandbox: 'Test purchase, not charged',
  notices: {
    endsSoon: 'Your Pro ends on {{proUntil}}. Renew it to keep seeing your statistics.',
    paymentDue:
      'The store couldn’t charge for your Pro. Check your payment method before {{proUntil}}.',
    codeDisabled: 'Moderators disabled one of your QR codes',
    codeEnabled: 'Your QR code works again',
    pageDisabled: 'Moderators disabled your page',
    pageEnabled: 'Moderators enabled your page again',
  },
  problems: {
    billingUnavailable: 'Pro isn’t on sale in this store for now. You weren’t charged.',
    storeUnreachable: 'The store isn’t answering. Try again in a while.',
    receiptInvalid:
      'The store doesn’t recognize that purchase. If you were charged, tap “Restore purchase”.',
    purchaseOwnedElsewhere:
      'This subscription belongs to another Orillas account. Tap “Restore purchase” to move it here.',
  },
};
