import type { ElementPair, ModalityPair } from '../../../signs';
import type { ElementDimension, ModalityDimension, PolarityPair } from '../weights';

export const POLARITY_REASONS: Record<PolarityPair, string> = {
  outward: 'Both suns are in outward-facing signs, so when you are interested, it shows.',
  mixed: 'One sun faces outward and the other inward, and the contrast catches the eye.',
  inward: 'Both suns are in inward-facing signs, so interest is there but keeps its voice down.',
};

export const ELEMENT_REASONS: Record<ElementDimension, Record<ElementPair, string>> = {
  emotional_rhythm: {
    'fire-fire': 'Two fire suns flare quickly and get over it just as fast.',
    'fire-earth': 'An earth sun steadies a fire sun, and gets cheered up in return.',
    'fire-air': 'Fire and air suns both shake off a mood by getting out and doing something.',
    'fire-water': 'A fire sun has moved on while a water sun is still taking it in.',
    'earth-earth': 'Two earth suns keep an even temperature, and neither mistakes calm for coldness.',
    'earth-air': 'An air sun talks a feeling through, while an earth sun would sooner wait it out.',
    'earth-water': 'A water sun brings the feeling, and an earth sun gives it somewhere to settle.',
    'air-air': 'Two air suns both like a little distance from a feeling before discussing it.',
    'air-water': 'A water sun senses the mood, and an air sun can find the word for it.',
    'water-water': 'Two water suns pick up a change of mood before anyone mentions it.',
  },
  communication: {
    'fire-fire': 'Two fire suns say it straight out, and enjoy a story told with gestures.',
    'fire-earth': 'A fire sun leads with the big idea, while an earth sun is waiting for the details.',
    'fire-air': 'An air sun supplies the ideas and a fire sun the enthusiasm, so talk feeds itself.',
    'fire-water': 'A fire sun likes to tell the story, and a water sun hears what is underneath it.',
    'earth-earth': 'Two earth suns speak when there is something to say, which can leave gaps.',
    'earth-air': 'An air sun floats a theory, and an earth sun asks the useful question.',
    'earth-water': 'Earth and water suns both tend to listen first, so someone has to begin.',
    'air-air': 'Two air suns can keep three topics going and still find a fourth.',
    'air-water': 'An air sun asks good questions, and a water sun gives real answers.',
    'water-water': 'Two water suns leave a lot unsaid, trusting that it has been understood.',
  },
  intimacy: {
    'fire-fire': 'Two fire suns swap the highlights sooner than the doubts.',
    'fire-earth': 'An earth sun’s patience gives a fire sun room to stop performing.',
    'fire-air': 'Fire and air suns can have so much fun on the surface that they forget to dive.',
    'fire-water': 'A fire sun’s candour and a water sun’s depth soon get past small talk.',
    'earth-earth': 'Two earth suns build trust by turning up, and it holds weight.',
    'earth-air': 'Earth and air suns both reach for facts when a question gets personal.',
    'earth-water': 'A water sun confides, and an earth sun is a safe place to keep it.',
    'air-air': 'Two air suns can discuss a feeling brilliantly without quite admitting to it.',
    'air-water': 'An air sun’s curiosity gives a water sun a reason to open up.',
    'water-water': 'Two water suns are at home in the deep end of a conversation.',
  },
  everyday_fit: {
    'fire-fire': 'Two fire suns both love the outing, and both assume the other checked the times.',
    'fire-earth': 'An earth sun minds the practical side, which frees a fire sun to bring the fun.',
    'fire-air': 'Fire and air suns both travel light, and neither minds a late change.',
    'fire-water': 'A fire sun recharges by going out, and a water sun by staying in.',
    'earth-earth': 'Two earth suns like things on time, in budget and properly done.',
    'earth-air': 'An air sun finds the options, and an earth sun books one.',
    'earth-water': 'Earth and water suns both enjoy a familiar place and a small ritual.',
    'air-air': 'Two air suns give each other plenty of room in a busy week.',
    'air-water': 'An air sun likes variety, while a water sun likes the usual spot.',
    'water-water': 'Two water suns notice small comforts, and look after each other’s.',
  },
};

export const MODALITY_REASONS: Record<ModalityDimension, Record<ModalityPair, string>> = {
  growth: {
    'cardinal-cardinal': 'Two cardinal suns are used to leading, and each gets rare practice at following.',
    'cardinal-fixed': 'A cardinal sun can teach starting, and a fixed sun can teach finishing.',
    'cardinal-mutable': 'A mutable sun shows a cardinal sun the side roads, and borrows some resolve.',
    'fixed-fixed': 'Two fixed suns take their time over changing their minds.',
    'fixed-mutable': 'A fixed sun learns to bend, and a mutable sun learns to stay put.',
    'mutable-mutable': 'Two mutable suns are happy to try on each other’s ideas.',
  },
  initiative_pace: {
    'cardinal-cardinal': 'Two cardinal suns are both starters, and there is only one steering wheel.',
    'cardinal-fixed': 'A cardinal sun gets things started, and a fixed sun keeps them going.',
    'cardinal-mutable': 'A cardinal sun proposes, and a mutable sun happily improves on it.',
    'fixed-fixed': 'Two fixed suns are slow to start, but stick to what they have agreed.',
    'fixed-mutable': 'A fixed sun holds the course and a mutable sun takes the bends, once someone sets off.',
    'mutable-mutable': 'Two mutable suns can trade “I don’t mind, you choose” for some time.',
  },
};
