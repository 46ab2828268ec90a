import type { CONTACTS, EnteredDimension, Tone } from '../weights';

export interface ContactWording {
  /** For a body with its own kind, or a contact that has the same tone in both directions. */
  mutual: Record<Tone, string>;
  /** For a contact between different bodies. Each takes their owners' names, in the contact's order. */
  oneWay?: Record<Tone, (one: string, other: string) => string>;
}

export const CONTACT_REASONS: { [Key in EnteredDimension]: Record<keyof (typeof CONTACTS)[Key], ContactWording> } = {
  attraction: {
    venusMars: {
      mutual: {
        easy: 'Each person’s Venus gets on with the other’s Mars, so you enjoy the way you both go at things.',
        charged: 'Venus and Mars strike sparks in both directions, which keeps you paying attention.',
        distant: 'Each person’s Venus and the other’s Mars are on different channels, so charm may need a second try.',
      },
      oneWay: {
        easy: (venus, mars) =>
          `${venus}’s Venus gets on with ${mars}’s Mars: one enjoys the way the other goes at things.`,
        charged: (venus, mars) =>
          `${venus}’s Venus strikes sparks off ${mars}’s Mars, which keeps you both paying attention.`,
        distant: (venus, mars) =>
          `${venus}’s Venus and ${mars}’s Mars are on different channels, so charm may need a second try.`,
      },
    },
    risingRising: {
      mutual: {
        easy: 'Your rising signs get along, so first impressions tend to land as they were meant.',
        charged: 'Your rising signs make a striking contrast, the kind you notice across a room.',
        distant: 'Your rising signs say hello in different ways, so the second impression is the one to trust.',
      },
    },
    risingSun: {
      mutual: {
        easy: 'Each person’s rising sign has a manner that the other’s Sun takes to easily.',
        charged: 'Each person’s rising sign makes an entrance that the other’s Sun can’t help noticing.',
        distant: 'Each person’s rising sign is a little hard for the other’s Sun to read at first.',
      },
      oneWay: {
        easy: (rising, sun) => `${rising}’s rising sign has a manner that ${sun}’s Sun takes to easily.`,
        charged: (rising, sun) => `${rising}’s rising sign makes an entrance that ${sun}’s Sun can’t help noticing.`,
        distant: (rising, sun) => `${rising}’s rising sign is a little hard for ${sun}’s Sun to read at first.`,
      },
    },
  },
  emotional_rhythm: {
    moonMoon: {
      mutual: {
        easy: 'Your Moons keep similar time, so what settles one of you tends to settle the other.',
        charged: 'Your Moons are out of step: one may want company just when the other wants quiet.',
        distant: 'Your Moons take comfort in different things, so asking works better than guessing.',
      },
    },
    moonSun: {
      mutual: {
        easy: 'Each person’s Moon can relax around the other’s Sun.',
        charged: 'Each person’s Sun stirs up the other’s Moon, so you may both need a moment to settle.',
        distant: 'Each person’s Moon sends signals that the other’s Sun can easily miss.',
      },
      oneWay: {
        easy: (moon, sun) => `${moon}’s Moon can relax around ${sun}’s Sun.`,
        charged: (moon, sun) => `${moon}’s Moon is stirred up by ${sun}’s Sun, and may need a moment to settle.`,
        distant: (moon, sun) => `${moon}’s Moon sends signals that ${sun}’s Sun can easily miss.`,
      },
    },
  },
  communication: {
    mercuryMercury: {
      mutual: {
        easy: 'Your Mercury signs think along the same lines, so jokes seldom need explaining.',
        charged: 'Your Mercury signs like to spar, and a lively disagreement beats a polite silence.',
        distant: 'Your Mercury signs take different routes to a point, so it helps to say the middle step aloud.',
      },
    },
    mercurySun: {
      mutual: {
        easy: 'Each person’s Mercury puts things in a way that makes sense to the other’s Sun.',
        charged: 'Each person’s Mercury asks the questions that get the other’s Sun talking.',
        distant: 'Each person’s Mercury may need an example or two to reach the other’s Sun.',
      },
      oneWay: {
        easy: (mercury, sun) => `${mercury}’s Mercury puts things in a way that makes sense to ${sun}’s Sun.`,
        charged: (mercury, sun) => `${mercury}’s Mercury asks the questions that get ${sun}’s Sun talking.`,
        distant: (mercury, sun) => `${mercury}’s Mercury may need an example or two to reach ${sun}’s Sun.`,
      },
    },
  },
  intimacy: {
    venusVenus: {
      mutual: {
        easy: 'Your Venus signs show care in ways that the other recognises straight away.',
        charged: 'Your Venus signs value contrasting things, and comparing them takes you somewhere real.',
        distant: 'Your Venus signs show care differently, so a kind gesture can go unnoticed.',
      },
    },
    venusMoon: {
      mutual: {
        easy: 'Each person’s Venus offers the sort of warmth that puts the other’s Moon at ease.',
        charged: 'Each person’s Venus coaxes the other’s Moon a little way out of its shell.',
        distant: 'Each person’s Venus has to learn by asking what the other’s Moon finds reassuring.',
      },
      oneWay: {
        easy: (venus, moon) => `${venus}’s Venus offers the sort of warmth that puts ${moon}’s Moon at ease.`,
        charged: (venus, moon) => `${venus}’s Venus coaxes ${moon}’s Moon a little way out of its shell.`,
        distant: (venus, moon) => `${venus}’s Venus has to learn by asking what ${moon}’s Moon finds reassuring.`,
      },
    },
    venusSun: {
      mutual: {
        easy: 'Each person’s Venus appreciates the other’s Sun just as it comes.',
        charged: 'Each person’s Venus is curious about what lies behind the other’s Sun.',
        distant: 'Each person’s Venus takes a while to understand the other’s Sun.',
      },
      oneWay: {
        easy: (venus, sun) => `${venus}’s Venus appreciates ${sun}’s Sun just as it comes.`,
        charged: (venus, sun) => `${venus}’s Venus is curious about what lies behind ${sun}’s Sun.`,
        distant: (venus, sun) => `${venus}’s Venus takes a while to understand ${sun}’s Sun.`,
      },
    },
  },
  everyday_fit: {
    moonSun: {
      mutual: {
        easy: 'The habits of each person’s Moon slot neatly into the way the other’s Sun runs a day.',
        charged: 'Each person’s Moon likes a day arranged in a way that the other’s Sun would rearrange.',
        distant: 'Each person’s Moon has small routines that wouldn’t occur to the other’s Sun.',
      },
      oneWay: {
        easy: (moon, sun) => `The habits of ${moon}’s Moon slot neatly into the way ${sun}’s Sun runs a day.`,
        charged: (moon, sun) => `${moon}’s Moon likes a day arranged one way, and ${sun}’s Sun would rearrange it.`,
        distant: (moon, sun) => `${moon}’s Moon has small routines that wouldn’t occur to ${sun}’s Sun.`,
      },
    },
  },
  initiative_pace: {
    marsMars: {
      mutual: {
        easy: 'Your Mars signs run in matching gears, so nobody is dragged along or held back.',
        charged: 'Your Mars signs each have a firm idea of how to go about it, so take turns leading.',
        distant: 'Your Mars signs are spurred on by different things, so momentum needs a little planning.',
      },
    },
    marsSun: {
      mutual: {
        easy: 'Each person’s Mars pushes in a direction that the other’s Sun already wanted to go.',
        charged: 'Each person’s Mars can hurry the other’s Sun at just the wrong moment.',
        distant: 'Each person’s Mars may set off before the other’s Sun has heard the starting whistle.',
      },
      oneWay: {
        easy: (mars, sun) => `${mars}’s Mars pushes in a direction that ${sun}’s Sun already wanted to go.`,
        charged: (mars, sun) => `${mars}’s Mars can hurry ${sun}’s Sun at just the wrong moment.`,
        distant: (mars, sun) => `${mars}’s Mars may set off before ${sun}’s Sun has heard the starting whistle.`,
      },
    },
  },
};
