export default {
  available: 'Available balance',
  pending: 'Pending earnings',
  inFlight: 'On its way to your bank',
  nextPayout: 'Next payout: {{amount}} on {{date}}',
  nextDay: 'Next payout day: {{date}}',
  schedule:
    'Pay is available 48 hours after you check out. Every Friday we pay out {{minimum}} or more.',
  hold: {
    no_bank: 'Add your bank details so that we can pay you. Your money waits here.',
    bank_unverified:
      'Payouts wait until we have verified your bank details. Your money is safe here.',
    under_minimum: '{{amount}} is under {{minimum}}, so it waits here until you have earned more.',
  },
  bank: {
    None: 'Not added yet',
    Unverified: 'Being checked',
    Verified: 'Verified',
  },
  transactions: 'Transactions',
  none: 'No earnings yet',
  hint: 'Your pay shows here when you check out of a job.',
  type: {
    Earning: 'Job pay',
    Adjustment: 'Adjustment',
    Payout: 'Payout',
  },
  status: {
    Pending: 'Pending',
    Held: 'Held for a dispute',
    Available: 'Available',
    Sending: 'On its way',
    Paid: 'Paid',
    Failed: 'Failed',
  },
  forJob: 'Job on {{when}}',
  from: 'Available from {{when}}',
  toAccount: 'To account {{account}}',
  wageRose: 'The minimum wage rose to {{rate}} an hour.',
  cameBack: 'The money came back to your wallet.',
};
