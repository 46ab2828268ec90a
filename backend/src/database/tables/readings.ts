import type { Generated } from 'kysely';

import type { ReadingStatus, Section, SharedReading } from '../../../../contract/readings';
import type { Mood } from '../../../../contract/zodiac';
import type { ReadingInput } from '../../astrology/reading/scene';
import type { DefaultedInstant, Json } from './columns';

export interface ReadingTables {
  readings: {
    id: Generated<string>;
    plan_id: string;
    user_a: string;
    user_b: string;
    status: Generated<ReadingStatus>;
    input: Json<ReadingInput | null>;
    content: Json<SharedReading | null>;
    headline: string | null;
    overall: number | null;
    created_at: DefaultedInstant;
    queued_at: DefaultedInstant;
  };
  reading_sides: {
    reading_id: string;
    user_id: string;
    your_side: Json<Section[]>;
    mood: Mood | null;
    note: string | null;
  };
}
