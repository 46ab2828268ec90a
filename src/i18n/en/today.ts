import { defineStrings } from '..';

export const todayStrings = defineStrings('today', {
  title: 'Today',
  nextStep: 'Your next step',
  chooseChat: 'Put it in which chat?',
  noChats: 'You have no chats yet. Join a plan or connect with someone first.',
});
