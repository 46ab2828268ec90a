export const STAFF_QUEUES = ['reports', 'texts', 'photos', 'selfies', 'tickets'] as const;
export type QueueName = (typeof STAFF_QUEUES)[number];

export const STAFF_LIMITS = { suspensionReason: 500, reportsShown: 50, earlierActions: 5, messagesBefore: 4 } as const;
