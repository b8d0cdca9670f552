export const whatsappDays = `
create table whatsapp_days (
  day date primary key,
  sent integer not null,
  to_strangers integer not null
);
`;
