export const whatsappCallers = `
create table whatsapp_callers (
  day date not null,
  address text not null,
  asked integer not null,
  primary key (day, address)
);
`;
