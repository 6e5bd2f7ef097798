interface LegalPage {
  title: string;
  sections: Record<string, string>;
}

export const TERMS: LegalPage = {
  title: 'Terms of use',
  sections: {
    'Not medical care':
      'Evenkeel helps you keep and understand your own records. It is not a medical device, does not diagnose, and never tells you what dose to take. Follow your care plan. In an emergency, call emergency services.',
    'Coaches and the AI':
      'Nobody watches your readings in real time. Coaches read flags and messages when they next open the app. The AI can be wrong, so check every draft and estimate before you save it.',
    Premium:
      'A subscription is charged to your store account and renews until you cancel it there. You keep Premium to the end of the period you paid for. Refunds are decided by the store. When Premium ends, you lose none of your data.',
    'Your account':
      'It is for you alone. Treat other members with respect: moderators may hide posts and pause your posting. You can delete your account at any time in Profile, which does not cancel a store subscription.',
  },
};

export const PRIVACY: LegalPage = {
  title: 'Privacy policy',
  sections: {
    'What is kept':
      'Your profile, what you log or sync, your photos, messages, posts, bookings and purchases. They are stored by the organisation that runs your Evenkeel server, and are encrypted on their way there.',
    'Deleted device readings':
      'When you delete a synced or imported entry, its time and value are kept, only so that no later sync or import brings it back. They go when your account does.',
    'Who sees your logs':
      'Only coaches assigned to you, and only while you share. Other members see your community name, your posts and your challenge totals. Admins see your name and plan, and what is reported to them.',
    'The AI':
      'With your consent, your notes, photos, recordings, AI chat and a summary of your week go to an AI server chosen by the same organisation. Recordings are not kept. You can withdraw consent in Profile.',
    Location:
      'If you turn it on, your phone uses its rough position to find local challenges. The position never leaves your phone.',
    'No advertising': 'The app contains no advertising and no trackers.',
    'Export and deletion':
      'You can export everything from Profile. Deleting your account signs you out at once, and your data is purged within 30 days.',
  },
};
