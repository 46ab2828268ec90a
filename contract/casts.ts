import type { Sky } from './readings';

export interface NextStep {
  next_step: string;
  /** What its button says. */
  next_step_label: string;
  /** The path in the app that it opens. */
  next_step_link: string;
}

export interface DailyCast extends NextStep {
  date: string;
  forecast: string;
  sky: Sky;
  disclaimer: string;
}
