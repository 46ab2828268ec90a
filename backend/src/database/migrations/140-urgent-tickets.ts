export const urgentTicketsScript = /* sql */ `
  alter table support_tickets add urgent boolean not null default false;
`;
