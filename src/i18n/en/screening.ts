import { defineStrings } from '..';

export const screeningStrings = defineStrings('screening', {
  tags: { waiting: 'Held for review', rejected: 'Not approved' },
  notes: {
    waiting: 'Held for review: your {{what}}. Others can’t see this until we’ve checked it.',
    rejected: 'Not approved: your {{what}}. Only you can see this.',
  },
  fields: {
    display_name: 'name',
    username: 'username',
    prompt_answer: 'prompt answer',
    title: 'title',
    description: 'description',
    place_name: 'venue',
    name: 'community’s name',
    message: 'message to the host',
    context_ref: 'message',
  },
  editable: 'You can also edit it.',
  profileHidden: 'Your profile and plans are hidden meanwhile.',
});
