/**
 * A forecast's first sentence, by how many signs the Moon is past the member's Sun: the twelve solar houses.
 * The Moon stays up to three days in a sign, so each house has three.
 */
export const MOON_HOUSES: readonly (readonly string[])[] = [
  [
    'The Moon is in {moon}, your own sign, so whatever you feel today arrives with your name on it.',
    'With the Moon in your own {moon}, going first comes a little more naturally than usual.',
    'The Moon pays its monthly visit to {moon}, and your own preferences deserve the good chair.',
  ],
  [
    'The Moon in {moon} turns your mind to small comforts, and to which ones are worth the money.',
    'Under this {moon} Moon, a proper lunch may do more for you than a grand idea.',
    'With the Moon in {moon}, take stock of what you already have, including people who answer the phone.',
  ],
  [
    'The Moon in {moon} stirs up your neighbourhood, where an errand can turn into a conversation.',
    'With the Moon in {moon}, short messages and short journeys are more your size than epics.',
    'This {moon} Moon makes you curious about things within walking distance, and the people who come with them.',
  ],
  [
    'The Moon in {moon} draws you homeward, towards people for whom you need not tidy up.',
    'With the Moon in {moon}, a familiar corner may suit you better than a brilliant new one.',
    'This {moon} Moon is fond of your roots, so an old recipe or an old friend may come to mind.',
  ],
  [
    'The Moon in {moon} lights the playful part of your chart, where nothing has to be useful.',
    'With the Moon in {moon}, you have permission to be a cheerful amateur at something.',
    'This {moon} Moon would like you to have some fun, and does not accept admin as a substitute.',
  ],
  [
    'The Moon in {moon} takes an interest in your routines, especially the one you keep meaning to start.',
    'With the Moon in {moon}, finishing one dull little job could improve your whole afternoon.',
    'This {moon} Moon asks after your sleep, your shoulders and when you last had a glass of water.',
  ],
  [
    'The Moon in {moon} sits across from your Sun, like someone who has saved you a seat.',
    'With the Moon in {moon}, your opposite sign, another person’s way of doing things is worth borrowing.',
    'This {moon} Moon favours twos, so give one person the attention you usually share among six.',
  ],
  [
    'The Moon in {moon} leaves you less patient with small talk, and better at the other kind.',
    'With the Moon in {moon}, notice whom you trust, and what they did to earn it.',
    'This {moon} Moon likes the second answer, the one you give after saying that you are fine.',
  ],
  [
    'The Moon in {moon} widens your map, even if you only get as far as a different bus stop.',
    'With the Moon in {moon}, knowing nothing about a subject is an excellent reason to turn up.',
    'This {moon} Moon gives you an appetite for elsewhere, which an unfamiliar menu can go some way to satisfy.',
  ],
  [
    'The Moon in {moon} crosses the top of your chart, a good place to be seen doing something well.',
    'With the Moon in {moon}, you may be the one who finally names a time and a place.',
    'This {moon} Moon has an eye on your ambitions, including those that would never fit on a CV.',
  ],
  [
    'The Moon in {moon} visits the friendly end of your chart, where there is always another chair.',
    'With the Moon in {moon}, an idea of yours could improve by being let loose on a group.',
    'This {moon} Moon speaks up for your acquaintances, some of whom are one invitation short of being friends.',
  ],
  [
    'The Moon in {moon} moves through the quietest room of your chart, so leave some of today unbooked.',
    'With the Moon in {moon}, just behind your own sign, resting counts as getting ready.',
    'This {moon} Moon suits you to gentle company, the sort that can share a silence without mending it.',
  ],
];
