export const TICKET_LIMITS = { subject: 100, body: 2000, ticketsPerDay: 10, repliesPerDay: 50 } as const;
