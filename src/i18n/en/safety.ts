import { defineStrings } from '..';

export const safetyStrings = defineStrings('safety', {
  more: 'Report or block',
  report: {
    profile: 'Report profile',
    message: 'Report message',
    plan: 'Report plan',
    community: 'Report community',
    reason: 'What’s wrong?',
    chooseReason: 'Choose a reason.',
    note: 'Anything to add? (optional)',
    private: 'Only our staff read this. They never say who reported.',
    emergency: 'If anyone is in danger, call your local emergency services now. Reports aren’t read instantly.',
    send: 'Send report',
    sent: 'Report sent',
    thanks: 'Thank you. Our staff will look at it.',
    offer: 'You can also block {{name}}, so that you no longer see each other.',
    offerCommunity: 'You can also block {{name}}, so that you no longer see it.',
    done: 'Done',
  },
  block: {
    label: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      'You won’t see each other’s profile, plans or messages. Any connection ends, and you leave each other’s plans. We won’t say that you blocked them.',
    confirm: 'Block',
    done: 'You blocked {{name}}',
    community: 'You won’t see this community, its plans or its invitations. Nobody is told.',
  },
  unblock: {
    label: 'Unblock',
    title: 'Unblock {{name}}?',
    community: 'You’ll be able to see this community again.',
    message: 'You’ll be able to see each other again. Connections and plans that the block ended don’t come back.',
  },
  blocked: {
    title: 'Blocked list',
    emptyTitle: 'Nobody is blocked',
    emptyMessage: 'You can block someone from the menu on their profile.',
  },
  met: {
    title: 'Report someone I met',
    intro: 'People from your plans, connections and community chats, even if you can no longer open their profile.',
    plan: 'From a plan · {{date}}',
    connection: 'From your connections · {{date}}',
    community: 'From a community’s chat · {{date}}',
    emptyTitle: 'Nobody yet',
    emptyMessage:
      'People from your plans, connections and community chats appear here. For anyone else, write to support.',
  },
  overlap: {
    plan: 'Someone you blocked is also going. You don’t see each other in the app.',
    community: 'Someone you blocked is also a member. You don’t see each other in the app.',
  },
});
